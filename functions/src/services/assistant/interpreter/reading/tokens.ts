import { foldText } from '@domain/queries/search';
import type { Span } from '@server/services/assistant/memory';

/** `word` is the text without case or accents, with contractions and spelt numbers written out. */
export type Token = Span & { text: string; word: string };

const EMAIL = String.raw`[\p{L}\p{N}][^\s@,;:<>"“()]{0,63}@[\p{L}\p{N}.-]*[\p{L}\p{N}]`;
const DATE = String.raw`\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{2,4})?|\d\d?[.-]\d\d?[.-]\d{4}\b`;
const PHONE = String.raw`(?:\+\d|\(\d|0\d|\d{3}(?=[-.]\d{3}| \d{3} \d{4}|\d{7}))(?:[ ().-]{0,2}\d){4,14}`;
const NUMBER = String.raw`(?:(?<!\S)-)?[£$€]?-?\d+(?:[.,:]\d+| 000\b)*[\p{L}\p{N}]*`;
const WORD = String.raw`\p{L}[\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)*`;
const MARK = String.raw`->|(?<=\s)-+(?=\s)|[.,;:!?\n–—()&%=→£$€"“”‘’']`;
const TOKEN = new RegExp(
  [EMAIL, DATE, PHONE, `(?!(?<=\\S)-)${NUMBER}`, WORD, MARK].join('|'),
  'gu',
);

export const EMAIL_TOKEN = new RegExp(`^${EMAIL}$`, 'u');
export const PHONE_TOKEN = new RegExp(`^(?!${DATE})${PHONE}$`, 'u');

const ENDINGS = new Map(
  Object.entries({
    "n't": 'not',
    "'s": "'s",
    "'ve": 'have',
    "'re": 'are',
    "'ll": 'will',
    "'d": 'would',
    "'m": 'am',
  }),
);
const STANDS_FOR = new Map(
  Object.entries({
    wo: 'will',
    ca: 'can',
    '&': 'and',
    '->': 'to',
    '→': 'to',
    '=': 'to',
    wat: 'what',
    wats: 'whats',
    hw: 'how',
    hav: 'have',
    mny: 'many',
    wk: 'week',
    nxt: 'next',
    mrk: 'mark',
    ad: 'add',
    w: 'with',
    r: 'are',
  }),
);
const ABBREVIATION = /^(mr|mrs|ms|dr|st|co|prof|jr|[a-z])$/;

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
    /\s+/,
  );
const MONTH_NAME =
  /^(january|february|march|april|may|june|july|august|(septem|octo|novem|decem)ber)$/;

function toTokens(text: string, start: number): Token[] {
  const word = foldText(text);
  const [ending = ''] = /(?<=.)(n't|'(s|ve|re|ll|d|m))$/.exec(word) ?? [];
  const end = start + text.length;
  if (!ending)
    return [{ text, start, end, word: STANDS_FOR.get(word) ?? word.replace(/\b'\b| /g, '') }];

  const cut = text.length - ending.length;
  const last = { text: text.slice(cut), start: start + cut, end, word: ENDINGS.get(ending) ?? '' };
  return [...toTokens(text.slice(0, cut), start), last];
}

function spelledNumber(word: string) {
  if (TENS.includes(word)) return 20 + 10 * TENS.indexOf(word);
  return UNITS.includes(word) ? UNITS.indexOf(word) : undefined;
}

export function tokenize(text: string) {
  const tokens: Token[] = [];
  for (const token of [...text.matchAll(TOKEN)].flatMap((match) =>
    toTokens(match[0], match.index),
  )) {
    const previous = tokens.at(-1);
    const number = spelledNumber(token.word);

    if (token.word === '.' && previous && ABBREVIATION.test(previous.word)) continue;
    const nth = ORDINALS.indexOf(token.word) + 1;
    const unit = number ?? nth;
    if (previous && TENS.includes(foldText(previous.text)) && unit && unit < 10) {
      const word = `${Number(previous.word) + unit}${nth ? 'th' : ''}`;
      Object.assign(previous, {
        word,
        end: token.end,
        text: text.slice(previous.start, token.end),
      });
    } else if (nth > 1 && MONTH_NAME.test(previous?.word ?? '')) {
      // "Ask April first" names no day.
      tokens.push({ ...token, word: `${nth}th` });
    } else {
      // "One" is more often a pronoun.
      tokens.push(
        number === undefined || number === 1 ? token : { ...token, word: String(number) },
      );
    }
  }
  return tokens;
}
