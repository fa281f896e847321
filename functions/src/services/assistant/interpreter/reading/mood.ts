import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  PLEASANTRIES,
  SEPARATORS,
  VERB_CUES,
} from '@server/services/assistant/interpreter/vocabulary/cues';

export type Mood = 'order' | 'question' | 'statement' | 'wish';

const LEAD_IN_MAX_TERMS = 5;

export const isVerb = (term: Term | undefined) => is(term, ...VERB_CUES) && !is(term, 'quote');

/** The first term that says anything, past "hi, could you please" and "for Mill Lane,". */
export function headOf(terms: readonly Term[]): Term | undefined {
  const at = terms.findIndex((term, index) => {
    const next = terms[index + 1];
    if ((says(term, 'do') && isVerb(next)) || (says(term, 'only') && is(next, 'set', 'remove')))
      return false;
    if (says(term, 'update', 'correct') && is(next, 'colon', 'comma')) return false;
    return isVerb(term) || is(term, 'show') || !is(term, ...PLEASANTRIES, ...SEPARATORS);
  });

  const comma = terms.findIndex((term, index) => index > at && is(term, 'comma', 'colon'));
  const isTopic =
    is(terms[at], 'name') &&
    comma === at + 1 &&
    isVerb(headOf(terms.slice(comma + 1, comma + LEAD_IN_MAX_TERMS)));
  const hasLeadIn =
    (isTopic ||
      is(terms[at], 'preposition', 'when') ||
      says(terms[at], 'except', 'apart from', 'other than')) &&
    comma > 0 &&
    comma - at <= LEAD_IN_MAX_TERMS;
  return hasLeadIn ? headOf(terms.slice(comma + 1)) : terms[at];
}

export function moodOf(terms: readonly Term[]): Mood {
  const head = headOf(terms);
  const has = (cue: 'polite' | 'intent' | 'questionMark') => terms.some((term) => is(term, cue));
  // In "email Ann: are you free?", the question is for Ann.
  const mark = terms.find((term) => is(term, 'colon', 'questionMark'));
  const isDictated =
    is(head, 'mail', 'tell', 'note') && is(mark, 'colon') && (mark?.start ?? 0) > (head?.end ?? 0);
  const isAsked = has('questionMark') && !isDictated && !(has('polite') && isVerb(head));

  // "Had a call with June" only leaves out its "I".
  const isClipped =
    head &&
    says(head, 'had', 'did') &&
    terms
      .slice(terms.indexOf(head) + 1)
      .findIndex((term) => says(term, 'a', 'an') || is(term, 'duration')) === 0;
  if (isAsked || (is(head, 'wh', 'auxiliary', 'show') && !isClipped)) return 'question';
  if (!isVerb(head)) return has('intent') ? 'wish' : 'statement';
  // "I want to finish the report" is about the work, not about the record.
  return has('intent') && is(head, 'setState', 'convert', 'send', 'chase') ? 'wish' : 'order';
}
