import type { Term } from '@server/services/assistant/interpreter/reading/term';

const DOUBLE = /^["“”]$/;
const SINGLE = /^['‘’]$/;
const LETTER = /[\p{L}\p{N}]/u;

function closingIndex(terms: Term[], at: number, text: string) {
  const { text: mark = '', start = 0 } = terms[at] ?? {};
  const kind = [DOUBLE, SINGLE].find((marks) => marks.test(mark));
  if (!kind || LETTER.test(text.charAt(start - 1))) return -1;
  return terms.findIndex((term, index) => index > at && kind.test(term.text));
}

/** What stands in quotes becomes one term. It is plain text, unless it is exactly one name or word. */
export function joinQuotes(terms: Term[], text: string) {
  const joined: Term[] = [];

  for (let at = 0, term = terms[0]; term; at += 1, term = terms[at]) {
    const closingAt = closingIndex(terms, at, text);
    const closing = terms[closingAt];
    if (closing) {
      const only = closingAt === at + 2 ? terms[at + 1] : undefined;
      joined.push({
        words: '',
        ...only,
        cues: ['quote', ...(only?.cues ?? ['unknown' as const])],
        text: text.slice(term.end, closing.start).trim(),
        start: term.start,
        end: closing.end,
        isProper: true,
      });
      at = closingAt;
    } else if (SINGLE.test(term.text)) {
      joined.push({ ...term, cues: ['possessive', 'filler'] });
    } else if (!DOUBLE.test(term.text)) {
      joined.push(term);
    }
  }
  return joined;
}
