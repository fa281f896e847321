import { foldText } from '@domain/queries/search';
import type { ImportField } from '@domain/schemas/import';
import {
  FILLER_WORDS,
  HEADER_NAMES,
  HOME_WORDS,
  NUMBER_WORDS,
  OTHER_WORDS,
  QUALIFIER_WORDS,
  WORK_WORDS,
} from '@server/services/import/columns/header-words';

const HEADER_MAX_CHARS = 80;

const toSet = (words: string) => new Set(foldText(words).split(' '));
const FILLERS = toSet(FILLER_WORDS);
const NUMBERS = toSet(NUMBER_WORDS);
const QUALIFIERS = QUALIFIER_WORDS.map(toSet);
const PLACES = [WORK_WORDS, HOME_WORDS, OTHER_WORDS].map(toSet);

function wordsOf(header: string) {
  const spaced = header.slice(0, HEADER_MAX_CHARS).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  const words = foldText(spaced).match(/\p{L}+/gu) ?? [];
  return [...new Set(words)].filter((word) => !FILLERS.has(word)).sort();
}

const FIELDS_BY_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([field, lines]) =>
    lines
      .flatMap((line) => line.split(','))
      .map((name) => [wordsOf(name).join(' '), field as ImportField]),
  ),
);

/** The whole header has to be known, so that "E-mail 1 - Label" and "Contact owner" hold nothing. */
export function fieldOfHeader(header: string) {
  let words = wordsOf(header);
  const isNumber = words.some((word) => NUMBERS.has(word));
  for (const qualifiers of QUALIFIERS) {
    if (FIELDS_BY_NAME.has(words.join(' '))) break;
    words = words.filter((word) => !qualifiers.has(word));
  }
  const field = FIELDS_BY_NAME.get(words.join(' ')) ?? null;
  // A phone number is a phone, but a project number is no project.
  return isNumber && field !== 'phone' && field !== 'street' ? null : field;
}

/** Equal for the columns of one address: "Home Street" and "Home City", or all of "Address 2 - …". */
export function addressOfHeader(header: string) {
  const words = wordsOf(header);
  const place = PLACES.findIndex((names) => words.some((word) => names.has(word)));
  return `${place} ${/\d(?= - )/.exec(header) ?? ''}`;
}
