import { JOB_KINDS } from '@domain/schemas/visuals';
import { isVerb } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import {
  DOUBT_CUES,
  GLUE,
  VERB_CUES,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES } from '@server/services/assistant/memory';

const BEFORE_MONTH = [
  'in',
  'during',
  'since',
  'by',
  'until',
  'before',
  'after',
  'this',
  'next',
  'last',
];
const AFTER_NOUN = ['is', 'was', 'has', 'of', 'looks', 'seems'];
const ASKING = ['is', 'are', 'was', 'were', 'did', 'does', 'why', 'what', 'when', 'who', 'whether'];
const LOOK_AHEAD_TERMS = 12;
const BOUNDS = ['before', 'after', 'until', 'till', 'since'];

type Neighbours = {
  before?: Term;
  after?: Term;
  afterNext?: Term;
  isOfProgress: boolean;
  later: Term[];
};

/** Whether a word of the vocabulary or the calendar stands for a record here: "Email April", "Mark's". */
function isNameHere(term: Term, { before, after, isOfProgress }: Neighbours) {
  const { names = [] } = term;
  if (names.length === 0 || is(term, 'number', 'plural', ...RECORD_TYPES)) return false;

  if (names.some(({ type }) => type === 'contacts' || type === 'members')) {
    if (is(after, 'possessive') && !is(term, 'wh', 'it', ...GLUE)) return true;
    if (
      (!before || is(before, 'stop')) &&
      is(
        after,
        'be',
        'was',
        'have',
        'moved',
        'hearsay',
        'paid',
        'owner',
        ...(is(term, 'set') ? [] : STATES),
      ) &&
      !is(term, 'wh', 'it', ...GLUE)
    )
      return true;
    if (term.when) return !says(before, ...BEFORE_MONTH) && (term.isProper || !is(term, 'hedge'));
    if (is(before, 'mail', 'tell', 'contacts') && !is(term, ...GLUE)) return true;
  }
  if (term.isProper && is(term, 'month') && is(before, 'mail', 'tell')) return true;

  const isPhase = names.some(({ type, fit }) => type === 'phases' && fit === 'whole');
  if (isPhase && (isOfProgress || (is(after, 'be') && !is(before, 'name')))) return true;
  if (term.when || is(term, 'channel', ...GLUE)) return false;
  if (term.isProper) return true;
  const isCalled = names.some(({ type, fit }) => fit === 'whole' && type !== 'phases');
  return isCalled && !is(term, ...DOUBT_CUES) && is(before, 'article', 'set', 'remove');
}

function settle(term: Term, neighbours: Neighbours): Term {
  const { before, after, afterNext, later } = neighbours;
  if (
    says(before, 'called', 'named', 'titled') &&
    is(term, 'article', 'channel', 'hedge', ...STATES) &&
    is(after, 'unknown', 'name', 'hedge')
  )
    return { ...term, isProper: true };
  // "A loft" is any loft, and not the one in a record's name.
  const isCommonNoun =
    says(before, 'a', 'an', 'another') &&
    !term.isProper &&
    !term.names?.some(({ fit }) => fit === 'whole');
  // "Hot leads" are not Holt's.
  const isAdjective =
    is(after, 'plural') &&
    !term.isProper &&
    !term.words.endsWith('s') &&
    term.names?.every(({ spelling }) => spelling === 'guess');
  if (is(term, 'name') && (isCommonNoun || isAdjective)) return { ...term, cues: ['unknown'] };
  if (is(term, 'name', 'quote')) return term;
  // "Wait And See" is all one name.
  if (is(term, 'and') && [before, term, after].every((one) => one?.isProper) && term.text === 'And')
    return { ...term, cues: ['unknown'] };
  if (says(term, 'mr', 'mrs', 'ms', 'dr') && is(after, 'name') && !afterNext?.isProper)
    return { ...term, cues: ['filler'] };
  if (isNameHere(term, neighbours)) return { ...term, cues: ['name'] };
  if (
    term.when &&
    (says(before, ...BEFORE_MONTH, 'for') || (term.isProper && is(before, 'and', 'or', 'versus')))
  )
    return { ...term, cues: ['when', ...term.cues.filter((cue) => cue === 'month')] };
  if (is(term, 'month') && is(after, 'possessive', 'unknown') && !is(before, 'preposition'))
    return { ...term, cues: ['unknown'] };

  if (says(term, ...BOUNDS) && (after?.when || (says(after, 'the') && afterNext?.when)))
    return { ...term, cues: ['bound'] };
  if (says(term, 'i need', 'i want', 'i would like') && says(after, 'a', 'an')) {
    if (is(afterNext, ...JOB_KINDS) && says(later[2], 'of')) return { ...term, cues: ['generate'] };
    const namesNewRecord =
      later.slice(1, 3).some((one) => is(one, ...RECORD_TYPES)) &&
      later.some((one) => is(one, 'called'));
    if (namesNewRecord) return { ...term, cues: ['create'] };
  }
  // "It should be 13,000, please fix it" is a correction.
  const asksForFix = later.some(
    (one, at) =>
      says(one, 'update', 'fix', 'correct', 'change') &&
      is(later[at + 1], 'it') &&
      is(later[at - 1], 'polite', 'comma', 'stop'),
  );
  if (says(term, 'should') && says(after, 'be') && asksForFix) return { ...term, cues: ['filler'] };
  if (
    says(term, 'question') &&
    is(after, 'colon') &&
    isVerb(afterNext) &&
    !is(afterNext, 'show', 'tell')
  )
    return { ...term, cues: ['suggestion', 'filler'] };
  if (says(term, 'right', 'correct', 'yeah') && is(before, 'comma', ...STATES) && !after)
    return { ...term, cues: ['stop', 'questionMark'] };
  // "The following Monday" counts from a day that is not said.
  if (says(term, 'the following') && after?.when) return { ...term, cues: ['unknown'] };
  // In "schedule is tight" and "set of drawings", the first word is a noun.
  if (
    (!before || is(before, 'stop')) &&
    isVerb(term) &&
    says(after, ...AFTER_NOUN) &&
    !is(term, 'remind')
  ) {
    const cues = term.cues.filter((cue) => !VERB_CUES.includes(cue));
    return { ...term, cues: cues.length > 0 ? cues : ['unknown'] };
  }
  // "Remind me, is it due on Friday?" sets no reminder.
  if (says(term, 'remind me') && says(is(after, 'comma', 'colon') ? afterNext : after, ...ASKING))
    return { ...term, cues: ['show'] };
  // "Give me another week" asks to see nothing.
  if (says(term, 'give me') && after?.span) return { ...term, cues: ['shift'] };
  // "They called" names nothing.
  if (says(term, 'called') && (says(before, 'they', 'he', 'she', 'who') || is(after, 'when')))
    return { ...term, cues: after?.isProper ? term.cues : ['contacted'] };
  if (says(term, 'as') && is(after, 'we', 'it', 'them')) return { ...term, cues: ['reason'] };
  if (says(term, 'when') && after && !is(after, 'auxiliary', 'be', 'stop') && !is(before, 'show'))
    return { ...term, cues: ['condition'] };
  return term;
}

export function settleByNeighbours(terms: Term[]) {
  const isOfProgress = terms.some((term) => is(term, 'percent') || says(term, 'phase'));
  return terms.map((term, at) =>
    settle(term, {
      before: terms[at - 1],
      after: terms[at + 1],
      afterNext: terms[at + 2],
      later: terms.slice(at + 1, at + LOOK_AHEAD_TERMS),
      isOfProgress,
    }),
  );
}
