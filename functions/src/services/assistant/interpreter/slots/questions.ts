import { specOf } from '@domain/collections';
import { formatNearDay } from '@domain/rules/dates';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { say, type Saying } from '@server/services/assistant/interpreter/meaning';
import { is, type NameMatch, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { RECORD_TYPES, type Span } from '@server/services/assistant/memory';
import { eitherOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';

const OPTIONS_MAX = 6;

/** Ever longer ways to tell records of one name apart. */
function tellersOf(scene: Scene, { type, id, parentId }: NameMatch) {
  const person = [...scene.contacts, ...scene.leads].find((one) => one.id === id);
  const deadline = scene.deadlines.find((one) => one.id === id);
  return [
    type === 'phases' ? 'phase' : specOf(type).noun,
    scene.projects.find((project) => project.id === parentId)?.name,
    person?.email || person?.phone || (deadline && formatNearDay(deadline.dueAt, scene.today)),
  ];
}

function labelOf(scene: Scene, match: NameMatch, all: NameMatch[]) {
  const namesakes = all.filter((other) => other.name === match.name);
  if (namesakes.length === 1) return match.name;

  const telling = tellersOf(scene, match).filter(
    (teller, at) => teller && namesakes.some((other) => tellersOf(scene, other)[at] !== teller),
  );
  return `${match.name} (${telling.join(', ') || namesakes.indexOf(match) + 1})`;
}

export function askWhich(scene: Scene, { start, end }: Span, matches: NameMatch[]): Saying {
  const shown = matches.slice(0, OPTIONS_MAX);
  const options = shown.map((match) => ({
    type: match.type,
    id: match.id,
    label: labelOf(scene, match, shown),
  }));
  const labels = options.map(({ label }) => label);
  const rest =
    matches.length > shown.length ? [`one of ${matches.length - shown.length} more`] : [];

  return {
    ...say(`Which do you mean: ${eitherOf([...labels.map(escapeMarkdown), ...rest])}?`, labels),
    question: { span: { start, end }, options },
  };
}

/** For a name that fits nothing. `term` is any part of it. */
export function notFound(clause: Clause, term: Term): Saying {
  const isPart = (other: Term | undefined) =>
    is(other, 'unknown', 'name', 'number') || other?.isProper;
  const at = clause.terms.indexOf(term);
  const start = clause.terms.slice(0, at).findLastIndex((other) => !isPart(other)) + 1;
  const length = [...clause.terms.slice(at + 1), undefined].findIndex((other) => !isPart(other));
  const name = clause.textOf(clause.terms.slice(start, at + 1 + length));

  const type = RECORD_TYPES.find((one) =>
    clause.terms.some((other) => is(other, one) && !is(other, 'plural')),
  );
  const what = type ? `a ${specOf(type).noun}` : 'anything';
  return say(`I cannot find ${what} called “${escapeMarkdown(name)}”.`);
}
