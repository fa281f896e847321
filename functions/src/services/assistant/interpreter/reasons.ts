import { foldText } from '@domain/queries/search';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Change } from '@server/services/assistant/interpreter/meaning';
import { has, namesRecord } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Remark } from '@server/services/assistant/interpreter/remarks';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { GROUNDS, STORY_VERBS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { DOUBT_CUES, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';

type Sort = keyof typeof GROUNDS;

export function sortOf({ calls: [call] }: Change): Sort {
  if (call?.tool === 'deleteRecords' || call?.tool === 'undoLast') return 'setback';
  if (call?.tool === 'assignRecords') return 'workload';
  if (call?.tool !== 'updateRecords') return 'progress';

  const { fields, shiftDays } = call.input;
  const state = fields?.status ?? fields?.stage;
  if (state) return ['lost', 'on_hold', 'archived'].includes(state) ? 'setback' : 'progress';
  if (fields?.date || shiftDays) return 'workload';
  return fields?.done ? 'progress' : 'detail';
}

function groundsIn(terms: readonly Term[], sort: Sort) {
  const lines = [
    terms.map(({ text }) => foldText(text)),
    terms.filter((term) => !is(term, 'filler')).map(({ words }) => words),
  ].map((words) => ` ${words.join(' ')} `);
  return GROUNDS[sort].filter((ground) => lines.some((line) => line.includes(` ${ground} `)));
}

/** The last word of a subject who is not the speaker: "June", "they", "the planners". */
function thirdParty({ head, clause, isBefore, joint }: Remark) {
  if (namesRecord([head]) || /^(they|theyre|theyve|s?hes?)$/.test(head.words)) return head;
  const noun =
    isBefore && has(joint, 'comma') && says(head, 'the') ? clause.after(head) : undefined;
  return is(noun, 'unknown', 'contacts', 'name') ? noun : undefined;
}

/** "They sold the house", "June is abroad": what a client has done or is, and not what is to come. */
function isOfClient(remark: Remark, sort: Sort) {
  const { terms, clause } = remark;
  const subject = thirdParty(remark);
  const verb = subject && clause.after(subject, 'filler');
  const isSettled =
    is(verb, 'be', 'was', 'have', 'not', 'auxiliary') ||
    says(verb, ...STORY_VERBS) ||
    verb?.words.endsWith('ed');
  const isAhead = has(terms, 'when', 'span') || terms.some(({ words }) => words.endsWith('ing'));
  const isOfRequest =
    has(terms, 'colon', 'letter') || terms.some((term) => says(term, 'it', 'text'));
  return isSettled === true && !isOfRequest && !(isAhead && sort === 'progress');
}

/** "Left a message for Oak Barn, mark it contacted": a past deed that brings in the record to change. */
function introducesTarget({ terms, head, clause, change, isBefore }: Remark) {
  const verb = is(head, 'we') ? clause.after(head, 'have', 'filler') : head;
  const isPast = says(verb, 'had', ...STORY_VERBS) || verb?.words.endsWith('ed');
  const text = foldText(clause.textOf(terms));
  const namesTarget = change.targets.some(({ id, isPlanned }) =>
    isPlanned
      ? text.includes(foldText(id))
      : terms.some((term) => bestOf(term.names).some((match) => match.id === id)),
  );
  return isBefore && isPast === true && namesTarget && !has(terms, 'colon');
}

/** "The council approved it" and "too dear" state their ground. "With a signed copy" does not. */
function statesGround({ terms, head, clause, request }: Remark, grounds: string[]) {
  if (grounds.length === 0 || is(head, 'preposition')) return false;
  const groundWords = grounds.flatMap((ground) => ground.split(' '));
  const isGround = (term?: Term) => groundWords.includes(term?.words.split(' ')[0] ?? '');
  const [next, third] = clause.following(head).filter((term) => !is(term, 'filler'));

  // "The second it is approved" has a subject of its own after what looks like one.
  const isSubject = is(head, 'article')
    ? !is(third, 'we', 'it', 'them', 'name', 'article')
    : is(head, 'we', 'my', 'it', 'them', 'name') ||
      is(next, 'be', 'was', 'have') ||
      (next?.isProper && is(next, 'unknown') && isGround(third));
  // News is easily cut down to size: "I finished a third".
  const hasStrangeObject = terms.some(
    (term) =>
      is(term, 'unknown', 'number') &&
      term.start > (next ?? head).start &&
      !isGround(term) &&
      !is(clause.before(term, 'article'), 'preposition'),
  );
  return (
    (isSubject || isGround(head) || isGround(next)) &&
    (request.mood === 'order' || !hasStrangeObject)
  );
}

/** Whether a term leaves its remark a plain fact, with nothing in it still to come or to be settled. */
function isFactual(term: Term, clause: Clause, mayDeny: boolean, mayReport: boolean) {
  const next = clause.after(term);
  const isLast = !clause.after(term, ...GLUE);
  if (is(term, 'not') || (is(term, 'auxiliary') && is(next, 'not')))
    return mayDeny || says(term, 'forgot');
  if (says(term, 'said', 'says', 'told', 'asked', 'seem', 'seems', 'want', 'wants', 'wanted'))
    return mayReport && !isLast;
  if (says(term, 'needs')) return mayReport && !says(next, 'to');
  if (says(term, 'will')) return mayDeny && says(next, 'be');
  if (says(term, 'that', 'this')) return !isLast && !is(next, 'be', 'was', 'auxiliary');
  if (says(term, 'still', 'only', 'heard', 'waiting')) return mayDeny;
  return (
    is(term, 'report') ||
    says(term, 'typed') ||
    (says(term, 'after') && is(clause.terms[0], 'we', 'them')) ||
    !(is(term, ...DOUBT_CUES, 'denial') || says(term, 'you', 'first', 'though', 'half', 'part'))
  );
}

/** Whether a remark states a fact that explains the change. */
export function givesReason(remark: Remark) {
  const { terms, head, clause, joint, change, request, isBefore } = remark;
  const sort = sortOf(change);
  const isOrdered = request.mood === 'order';
  // "Haven't heard back" and "update from site" only look like a question and an order.
  const isClipped =
    says(head, 'update') || (is(clause.after(head), 'not') && !has(terms, 'questionMark'));
  if (clause.mood !== 'statement' && !isClipped) return false;
  if (!isBefore && joint.some((term) => is(term, 'contrast') || says(term, 'then'))) return false;
  if (has(terms, 'framing') && !namesRecord(terms) && sort !== 'setback') return false;

  const isMarked = isBefore ? joint.some((term) => says(term, 'so')) : has(joint, 'reason');
  const isStory = isMarked || (isOrdered && (isOfClient(remark, sort) || introducesTarget(remark)));
  const grounds = groundsIn(terms, sort);
  const isNegative = grounds.some((ground) => /^(no|never|dont)/.test(ground));
  // "They never replied" explains a loss. "They never signed" does not explain a win.
  const mayDeny = sort !== 'progress' && (isStory || isNegative || sort === 'workload');
  return (
    (isStory || statesGround(remark, grounds)) &&
    terms.every((term) => isFactual(term, clause, mayDeny, isOrdered))
  );
}
