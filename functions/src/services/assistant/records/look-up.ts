import { type RecordOf, specOf, titleOf, type WholeCollection } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { LISTED_MAX_RECORDS } from '@domain/limits/assistant';
import { foldText } from '@domain/queries/search';
import type { Project } from '@domain/schemas/projects';
import type { Turn } from '@server/services/assistant/turn';
import { eitherOf } from '@server/services/assistant/wording/markdown';

export class SeveralMatches extends Refusal {
  readonly choices: string[];

  constructor(noun: string, choices: string[]) {
    super('failed-precondition', `Which ${noun} do you mean: ${eitherOf(choices)}?`);
    this.choices = choices;
  }
}

const wordsOf = (text: string): string[] => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** By id, by whole name, or by whole words of one name. Nothing looser, since a change may follow. */
function pickOne<T extends { id: string }>(
  items: readonly T[],
  nameOrId: string,
  noun: string,
  nameOf: (item: T) => string,
) {
  const byId = items.find(({ id }) => id === nameOrId);
  if (byId) return byId;

  const wanted = wordsOf(nameOrId);
  const partly = items.filter((item) => {
    const words = wordsOf(nameOf(item));
    return wanted.length > 0 && wanted.every((word) => words.includes(word));
  });
  const wholly = partly.filter((item) => wordsOf(nameOf(item)).length === wanted.length);
  const [match, ...others] = wholly.length > 0 ? wholly : partly;

  if (!match) throw new Refusal('not-found', `I cannot find a ${noun} called “${nameOrId}”.`);
  if (others.length === 0) return match;
  throw new SeveralMatches(noun, [match, ...others].slice(0, LISTED_MAX_RECORDS).map(nameOf));
}

export async function lookUp<N extends WholeCollection>(turn: Turn, type: N, nameOrId: string) {
  const records = await turn.records.of(type);
  return pickOne<RecordOf<WholeCollection>>(records, nameOrId, specOf(type).noun, (record) =>
    titleOf(type, record),
  ) as RecordOf<N>;
}

export function lookUpAll<N extends WholeCollection>(turn: Turn, type: N, namesOrIds: string[]) {
  return Promise.all([...new Set(namesOrIds)].map((name) => lookUp(turn, type, name)));
}

/** For a filter or a link that may be left out. */
export async function idOf(turn: Turn, type: WholeCollection, nameOrId: string | undefined) {
  if (!nameOrId) return undefined;
  if (type !== 'members') return (await lookUp(turn, type, nameOrId)).id;

  const colleagues = turn.members.filter(({ active }) => active);
  return nameOrId === 'me'
    ? turn.me.id
    : pickOne(colleagues, nameOrId, 'member', ({ name }) => name).id;
}

export function lookUpPhase({ phases }: Project, nameOrId: string) {
  return pickOne(phases, nameOrId, 'phase', ({ name }) => name);
}
