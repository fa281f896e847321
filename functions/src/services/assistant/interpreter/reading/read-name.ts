import {
  isSmallWord,
  type NameEntry,
  nameIndexes,
} from '@server/services/assistant/interpreter/reading/name-index';
import { DATE_WORDS } from '@server/services/assistant/interpreter/reading/read-date';
import type { NameMatch } from '@server/services/assistant/interpreter/reading/term';
import { isSwapOf, isTypoOf } from '@server/services/assistant/interpreter/reading/typos';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { cuesOf } from '@server/services/assistant/interpreter/vocabulary/cues';

const TELLING_WORD_CHARS = 6;
const SHORT_WORD_CHARS = 4;
const SHORT_FORMS =
  'tech dev spec ext refurb reno admin cert app elec mech struct sched pres'.split(' ');

/** `isWord` tells a word that stands for itself, and so is never a slip for another. */
function compare(typed: string, meant: string, isWord: (word: string) => boolean) {
  if (typed === meant) return 'exact';
  if (isWord(typed) || typed.length < 3 || /\d/.test(typed + meant)) return undefined;
  if (typed === `${meant}s`) return 'possessive';
  if (SHORT_FORMS.includes(typed) && meant.startsWith(typed)) return 'exact';
  return isTypoOf(typed, meant, { dropFrom: 4, replaceFrom: 4 }) ? 'typo' : undefined;
}

/** Whether a slip may as well be another name: Jane is not June, nor Stoner Stone, nor Ball Bell. */
function isOwnName(typed: string, meant: string, isPerson: boolean) {
  const isShort = meant.length <= SHORT_WORD_CHARS;
  if (typed.length === meant.length) return !isSwapOf(typed, meant) && (isPerson || isShort);
  const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');
  return (
    isPerson && undoubled(typed) !== undoubled(meant) && (isShort || typed.length > meant.length)
  );
}

/** How far the words follow a name's words, in their order. */
function follow(words: string[], entry: NameEntry, isWord: (word: string) => boolean) {
  const isPerson = ['contacts', 'members'].includes(entry.match.type);
  const [first = ''] = words;
  const places: number[] = [];
  let exactCount = 0;
  let length = 0;
  let mayBeAnother = false;

  for (const [index, word] of words.entries()) {
    const last = places.at(-1) ?? -1;
    if (isSmallWord(word) && index - length < 2) continue;
    const place = entry.words.findIndex((own, at) => at > last && compare(word, own, isWord));
    if (place < 0) break;

    places.push(place);
    const own = entry.words[place] ?? '';
    const likeness = compare(word, own, isWord);
    mayBeAnother ||= likeness === 'typo' && isOwnName(word, own, isPerson);
    if (likeness === 'exact' || (likeness === 'possessive' && isPerson)) exactCount += 1;
    length = index + 1;
  }

  const fit = places.length === entry.words.length ? 'whole' : places[0] === 0 ? 'start' : 'part';
  // One letter makes another person's name, but seldom another long word.
  const isTelling =
    places.length > 1 ||
    entry.words.some((own) => isSwapOf(first, own)) ||
    (!isPerson && first.length >= TELLING_WORD_CHARS);
  const spelling =
    exactCount === places.length ? 'exact' : isTelling && !mayBeAnother ? 'typo' : 'guess';
  const match: NameMatch = { ...entry.match, fit: entry.isAlias ? 'part' : fit, spelling };
  return { match, length };
}

/** The names that the words begin with, whole or in part. Only the longest matches count. */
export function readName(words: string[], scene: Scene) {
  const [first = ''] = words;
  if (isSmallWord(first)) return undefined;

  const indexes = nameIndexes(scene);
  const isWord = (word: string) =>
    cuesOf(word) !== undefined ||
    DATE_WORDS.includes(word) ||
    indexes.some(({ byWord }) => byWord.has(word));
  const isKnown = isWord(first);

  const entries = indexes.flatMap(({ byWord }) => {
    const own = isKnown
      ? [first]
      : [...byWord.keys()].filter((word) => compare(first, word, () => false));
    return own.flatMap((word) => byWord.get(word) ?? []);
  });
  const followed = [...new Set(entries)].map((entry) => follow(words, entry, isWord));
  const length = followed.reduce((longest, one) => Math.max(longest, one.length), 0);

  // A contact can match by name and by company, and the name comes first.
  const longest = followed.filter((one) => one.length === length).reverse();
  const names = new Map(longest.map(({ match }) => [`${match.type}/${match.id}`, match]));
  return length > 0 ? { names: [...names.values()].reverse(), length } : undefined;
}
