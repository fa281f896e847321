import { foldText } from '@domain/queries/search';
import { readDelegations } from '@server/services/assistant/interpreter/reading/delegations';
import { readExceptions } from '@server/services/assistant/interpreter/reading/exceptions';
import { namedBy } from '@server/services/assistant/interpreter/reading/name-index';
import { readPassives } from '@server/services/assistant/interpreter/reading/passives';
import { joinQuotes } from '@server/services/assistant/interpreter/reading/quotes';
import { readDate } from '@server/services/assistant/interpreter/reading/read-date';
import { readName } from '@server/services/assistant/interpreter/reading/read-name';
import { readQuantity } from '@server/services/assistant/interpreter/reading/read-quantity';
import { joinRelativeDays } from '@server/services/assistant/interpreter/reading/relative-days';
import { settleByNeighbours } from '@server/services/assistant/interpreter/reading/settle';
import { type Found, is, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  EMAIL_TOKEN,
  PHONE_TOKEN,
  type Token,
  tokenize,
} from '@server/services/assistant/interpreter/reading/tokens';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import {
  correctWord,
  type Cue,
  cuesOf,
  LONGEST_PHRASE_WORDS,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Request } from '@server/services/assistant/memory';

/** What lies further into a message can only be the text of a mail or a note, and is one term. */
const CLOSELY_READ_TOKENS = 150;
const LONGEST_NAME_TOKENS = 30;

const SHAPES: [RegExp, Cue[]][] = [
  [EMAIL_TOKEN, ['emailValue']],
  [PHONE_TOKEN, ['phoneValue']],
  [/^\?$/, ['stop', 'questionMark']],
  [/^[.!;\n]$/, ['stop']],
  [/^:$/, ['colon']],
  [/^([,()–—]|-+)$/, ['comma']],
];

function readPhrase(words: string[]): Found | undefined {
  for (let length = words.length; length > 0; length -= 1) {
    const cues = cuesOf(words.slice(0, length).join(' '));
    if (cues) return { cues, length };
  }
  return undefined;
}

/** The names that start at each token. A mention, or a whole name of several words, is certain. */
function findNames(tokens: Token[], { pins }: Request, scene: Scene) {
  return tokens.map((token, at) => {
    const pin = pins.find(({ start, end }) => token.start >= start && token.end <= end);
    if (pin) {
      const length = tokens.slice(at).filter(({ end }) => end <= pin.end).length;
      const names = namedBy(scene, pin);
      return {
        cues: [names.length > 0 ? 'name' : 'unknown'] as Cue[],
        names,
        length,
        isCertain: true,
      };
    }

    const words = tokens.slice(at, at + LONGEST_NAME_TOKENS).map(({ word }) => word);
    const found = readName(words, scene);
    const isCertain = found?.length !== 1 && found?.names.some(({ fit }) => fit === 'whole');
    // "All leads" is no short form of a record called "Call all leads".
    const senses = words.slice(0, found?.length ?? 0).map(cuesOf);
    const isOfKind =
      !isCertain &&
      senses.every(Boolean) &&
      senses.flat().some((cue) => cue === 'plural' || cue === 'all');
    return found && !isOfKind ? { ...found, cues: ['name'] as Cue[], isCertain } : undefined;
  });
}

/** The message as a row of terms: names, dates, quantities, the vocabulary's phrases, unknown words. */
export function readTerms(request: Request, scene: Scene): Term[] {
  const { text } = request;
  const tokens = tokenize(text);
  const [unread] = tokens.splice(CLOSELY_READ_TOKENS);
  const names = findNames(tokens, request, scene);
  const words = tokens.map(({ word }, at) => {
    // "Mrak" is a slip for the verb as much as for the man.
    const isName = names[at]?.names.some(
      ({ spelling, name }) =>
        spelling !== 'guess' && !foldText(name).startsWith(`${correctWord(word)} `),
    );
    return isName ? word : correctWord(word);
  });
  const isShouted = text === text.toUpperCase();

  function readAt(token: Token, at: number): Found {
    const name = names[at];
    const [, cues] = SHAPES.find(([shape]) => shape.test(token.text)) ?? [];
    if (name?.isCertain) return name;
    if (cues) return { cues, length: 1 };

    const reach = words.slice(at, at + LONGEST_PHRASE_WORDS);
    const nextName = reach.findIndex((_word, index) => names[at + index]?.isCertain);
    const ahead = nextName < 0 ? reach : reach.slice(0, nextName);
    const [plain] = [readPhrase(ahead), readDate(ahead, scene), readQuantity(ahead)]
      .filter((found) => found !== undefined)
      .sort((a, b) => b.length - a.length);

    if (!plain) return name ?? { cues: ['unknown'], length: 1 };
    if (name && name.length > plain.length) return name;
    // "May" and "Mark" keep every sense until their neighbours settle it.
    const month = plain.length === 1 ? readDate(ahead.slice(0, 1), scene) : undefined;
    return {
      when: month?.when,
      ...plain,
      names: name?.length === plain.length ? name.names : undefined,
    };
  }

  const terms: Term[] = [];
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const { length, ...sense } = readAt(token, at);
    const { start } = token;
    const end = tokens[at + length - 1]?.end ?? token.end;
    const startsSentence = at === 0 || terms.at(-1)?.cues.includes('stop');
    terms.push({
      ...sense,
      start,
      end,
      text: text.slice(start, end),
      words: words.slice(at, at + length).join(' '),
      isProper: !isShouted && !startsSentence && token.word !== 'i' && /^\p{Lu}/u.test(token.text),
    });
    at += length;
  }
  if (unread) {
    const { start } = unread;
    // It may hold a condition, so nothing is done unless it is taken as text.
    terms.push({
      cues: ['condition'],
      start,
      end: text.trimEnd().length,
      text: text.slice(start).trim(),
      words: '',
      isProper: false,
    });
  }
  const settled = settleByNeighbours(joinRelativeDays(joinQuotes(terms, text), text, scene));
  return readExceptions(readPassives(readDelegations(settled)));
}

/** False where every word is the vocabulary's own, so that no record need be looked at. */
export function needsRecords(request: Request, scene: Scene) {
  return readTerms(request, scene).some(
    (term) =>
      term.isProper ||
      is(term, 'unknown', 'month', 'it', 'them', 'my') ||
      (foldText(term.text) !== term.words && !/\W/.test(term.text)),
  );
}
