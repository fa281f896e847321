import { DATE_WORDS } from '@server/services/assistant/interpreter/reading/read-date';
import { isTypoOf } from '@server/services/assistant/interpreter/reading/typos';
import { DOUBTS } from '@server/services/assistant/interpreter/vocabulary/doubts';
import { GRAMMAR } from '@server/services/assistant/interpreter/vocabulary/grammar';
import { NOUNS } from '@server/services/assistant/interpreter/vocabulary/nouns';
import { TOPICS } from '@server/services/assistant/interpreter/vocabulary/topics';
import { VERBS } from '@server/services/assistant/interpreter/vocabulary/verbs';

const VOCABULARY = { ...NOUNS, ...VERBS, ...GRAMMAR, ...DOUBTS, ...TOPICS };

type Punctuation = 'stop' | 'questionMark' | 'comma' | 'colon';
type Value = 'emailValue' | 'phoneValue' | 'number' | 'money' | 'percent' | 'duration' | 'span';
/** What a term can mean. `bound` is "before" or "until" in front of a date. */
export type Cue =
  | keyof typeof VOCABULARY
  | Punctuation
  | Value
  | ('name' | 'quote' | 'when' | 'month' | 'badDate' | 'clockTime' | 'bound' | 'unknown');

export const VERB_CUES = Object.keys(VERBS) as Cue[];
export const DOUBT_CUES = Object.keys(DOUBTS) as Cue[];
export const SEPARATORS: Cue[] = ['stop', 'comma', 'colon', 'and', 'link', 'reason'];
export const PLEASANTRIES: Cue[] = ['filler', 'polite', 'intent', 'greeting', 'thanks'];
/** Words that a request means the same without. */
export const GLUE: Cue[] = [
  ...SEPARATORS,
  ...PLEASANTRIES,
  ...(['article', 'preposition', 'particle', 'be', 'have', 'we', 'my', 'status'] as const),
];

const PHRASES = new Map<string, Cue[]>();
for (const [cue, list] of Object.entries(VOCABULARY)) {
  for (const phrase of list.split(/,\s+/))
    PHRASES.set(phrase, [...(PHRASES.get(phrase) ?? []), cue as Cue]);
}
const WORDS = new Set([
  ...DATE_WORDS,
  ...[...PHRASES.keys()].flatMap((phrase) => phrase.split(' ')),
]);

export const LONGEST_PHRASE_WORDS = 8;

export function cuesOf(phrase: string) {
  return PHRASES.get(phrase);
}

/** Everyday words that are one slip away from a word of the vocabulary. */
const NOT_TYPOS = new Set(
  `contract contracts contracted compete competed form sing singed leas lad lads dal ideal ideals clod
  own tow plead dread drone lots slot spend sort stag stat state site sites mode mare market toad pad
  plaid last old tick trick stick fist lose loose hose hone cause unset unsent resent dent bring brig
  filed fled ream steam rend trial liver plans planner planners prince stair stairs stone tile tiles
  print paint plant plants floor flat house barn shed wall walls hall chair chairs drawn board
  thanking asking telling letting reminding attaching questions competition conversation conservation`.split(
    /\s+/,
  ),
);

/** The vocabulary's word that an unknown one is a slip for. An ending is no slip: it changes the sense. */
export function correctWord(word: string) {
  if (WORDS.has(word) || NOT_TYPOS.has(word) || !/^[a-z]{3,}$/.test(word)) return word;

  for (const known of WORDS) {
    const isInflection = word.startsWith(known) && /^[dnry]$/.test(word.slice(known.length));
    // Few everyday words look like "leads" or "tasks", and to mistake one only asks a question.
    const leniency = { dropFrom: 5, replaceFrom: cuesOf(known)?.includes('plural') ? 5 : 7 };
    if (!isInflection && isTypoOf(word, known, leniency)) return known;
  }
  return word;
}
