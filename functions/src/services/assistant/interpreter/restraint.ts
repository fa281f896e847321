import { type Change, isWritten } from '@server/services/assistant/interpreter/meaning';
import { isPlainNews } from '@server/services/assistant/interpreter/news';
import type { Reading } from '@server/services/assistant/interpreter/read-clause';
import { headOf, isVerb } from '@server/services/assistant/interpreter/reading/mood';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { sortOf } from '@server/services/assistant/interpreter/reasons';
import { isAccountedFor } from '@server/services/assistant/interpreter/remarks';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { CLERICAL_VERBS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { type Cue, DOUBT_CUES, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';

// Whether a change that a pattern has found was really asked for, judged on the whole message.

const leaves = ({ unread }: Reading, ...cues: Cue[]) => unread.some((term) => is(term, ...cues));

/** "…actually, don't", "…never mind", "…but don't record it yet". */
function takesBack(later: Reading, { clause }: Reading) {
  const { terms } = later.clause;
  const { verb: order } = later.clause;
  const isBareCancel =
    is(order, 'vague') && terms.every((term) => term === order || is(term, ...GLUE));
  if (terms.some((term) => is(term, 'retract')) || is(order, 'undo') || isBareCancel) return true;
  const not = terms.findIndex((term) => is(term, 'not'));
  if (not < 0 || (later.meaning?.kind === 'change' && !leaves(later, 'not'))) return false;

  const verb = terms.slice(not).find(isVerb);
  if (!verb)
    return terms.every((term) =>
      is(term, 'not', 'hedge', 'auxiliary', 'it', 'when', 'bound', 'yes', ...GLUE),
    );
  const isOfAnother = terms.some(
    (term) => is(term, 'name') && !clause.terms.some((own) => own.words === term.words),
  );
  return !isOfAnother && (!clause.verb || is(verb, ...clause.verb.cues));
}

/** "Don't call and delete it", "I'll ring, then finish it", "she said: delete it". */
function governs(earlier: Reading, { clause }: Reading) {
  const { terms, mood } = earlier.clause;
  const separator = terms.at(-1);
  if (is(separator, 'reason')) return true;
  if (is(separator, 'stop') || says(separator, 'so') || says(clause.terms[0], 'so')) return false;

  const head = headOf(terms);
  if (mood === 'question' && (is(head, 'hedge') || says(head, 'how', 'why'))) return true;
  if (is(separator, 'and'))
    return (
      leaves(earlier, ...DOUBT_CUES) ||
      is(head, 'auxiliary') ||
      (!earlier.clause.verb && is(clause.verb, 'setState') && earlier.meaning?.kind !== 'change')
    );
  if (
    is(earlier.unread.at(-1), 'hearsay') ||
    (is(separator, 'colon') && leaves(earlier, ...DOUBT_CUES))
  )
    return true;

  const goesOn =
    says(separator, 'then') || says(clause.terms[0], 'then') || is(clause.verb, 'setState');
  return (
    leaves(earlier, 'hedge') &&
    (goesOn || !terms.some((term) => is(term, 'we', 'it', 'them', 'name')))
  );
}

/** "If she signs, …" does. "…, I rang her after lunch" does not. */
function setsCondition(reading: Reading) {
  const isOwnStory = is(headOf(reading.clause.terms), 'we', 'them', 'it');
  return isOwnStory
    ? reading.unread.some(
        (term) =>
          says(term, 'if', 'unless', 'once', 'when') &&
          is(reading.clause.before(term), 'and', 'link', 'comma'),
      )
    : leaves(reading, 'condition', 'bound');
}

/** "…, right?", "…, is it?" */
function isTagQuestion({ clause: { terms, verb } }: Reading) {
  const asksMore = terms.some((term) => is(term, 'wh', 'show', 'name', 'plural'));
  return !verb && !asksMore && is(terms.at(-1), 'questionMark');
}

/** What reaches past the next clause: "she wrote: …", "do not, I repeat, …", "Milo, …". */
function framesAllAfter({ clause, unread }: Reading) {
  const [last, separator] = [unread.at(-1), clause.terms.at(-1)];
  if (is(separator, 'colon') && is(last, 'hearsay')) return true;
  if (!is(separator, 'comma')) return false;

  const [only, ...others] = clause.terms.filter((term) => !is(term, ...GLUE));
  const isToColleague = others.length === 0 && bestOf(only?.names, ['members']).length > 0;
  const isLeftHanging = clause.terms.some(
    (term) =>
      is(clause.after(term), 'comma') &&
      (says(term, 'never', 'dont') || (says(term, 'not') && says(only, 'do'))),
  );
  return isToColleague || isLeftHanging;
}

/** A negation, a condition, a plan or hearsay: then the change is not even offered. */
export function isVetoed(readings: Reading[], at: number) {
  const reading = readings[at] as Reading;
  const earlier = readings[at - 1];
  const told = readings.filter(({ clause }) => clause.mood !== 'question');
  const isNews = reading.clause.mood === 'statement';
  const isChecked = readings.slice(at + 1).some(isTagQuestion);

  return (
    leaves(reading, ...DOUBT_CUES, 'bound', 'denial') ||
    told.some(setsCondition) ||
    (isNews && (isChecked || told.some((other) => leaves(other, 'hedge', 'hearsay')))) ||
    readings.slice(0, at).some(framesAllAfter) ||
    // "…, scratch that" is about this message, and not about the one before.
    (is(reading.clause.verb, 'undo') &&
      readings
        .slice(0, at)
        .some(({ clause, meaning }) =>
          clause.verb
            ? !is(clause.verb, 'undo')
            : meaning?.kind === 'change' && clause.leftovers().length === 0,
        )) ||
    (earlier !== undefined && governs(earlier, reading)) ||
    readings.slice(at + 1).some((later) => takesBack(later, reading))
  );
}

/** "…. Never mind" and "…, oops", which free text or padding would swallow. */
function trailsOff({ clause: { terms } }: Reading) {
  const last = terms.findLastIndex((term) => !is(term, 'stop', 'comma', 'thanks'));
  const mark = terms.findLastIndex((term, at) => at < last && is(term, 'stop', 'comma'));
  const ending = mark < 0 ? [] : terms.slice(mark + 1);
  return (
    ending.some((term) => is(term, 'retract', 'repair') && !says(term, 'sorry', 'actually')) &&
    ending.every((term) => is(term, 'retract', 'repair', ...GLUE))
  );
}

/** "Can we move it?" may ask for an opinion. With "please" or with no question mark, it does not. */
function isOnlySuggested({ clause }: Reading, change: Change) {
  const suggestion = clause.find('suggestion');
  if (!suggestion) return false;
  const isRequest =
    says(suggestion, 'can we', 'could we') &&
    says(clause.after(suggestion, 'polite'), ...CLERICAL_VERBS) &&
    (!clause.has('questionMark') || clause.terms.some((term) => says(term, 'please', 'pls')));
  return !isRequest || sortOf(change) === 'setback' || change.care === 'bulk';
}

/** "Would you mind adding it" is an order. "Adding it crashed the app" is not. */
function isGerund({ clause: { verb, terms } }: Reading) {
  return (
    /[aeiou].*ing$/.test(verb?.words ?? '') && !terms.some(({ words }) => words.endsWith('mind'))
  );
}

/** Struck-out or quoted text, and any emoji but a glad one. Terms hold none of these. */
const UNREAD_SIGN =
  /~~|^ *>|(?![🎉🥳🍾🥂🙌👏👍🙏✅🚀😀😃😊🙂])\p{Emoji_Presentation}(?<!\p{Emoji_Modifier})/mu;

/** Whether the whole message was understood well enough to act without asking. */
export function isSure(readings: Reading[], reading: Reading, change: Change, text: string) {
  if (change.care === 'confirm' || reading.unread.length > 0) return false;
  if (isOnlySuggested(reading, change) || isGerund(reading)) return false;
  if (reading.clause.mood === 'statement' && !isPlainNews(reading.clause, change)) return false;
  if (UNREAD_SIGN.test(text) && !isWritten(change)) return false;
  if (trailsOff(reading) && !is(reading.clause.verb, 'undo')) return false;
  if (!isAccountedFor(readings, reading, change)) return false;
  if (change.care === 'bulk') return readings.every(({ unread }) => unread.length === 0);
  // A detail that was not understood would be missing from the record.
  return !readings.some((other) => leaves(other, 'emailValue', 'phoneValue', 'money', 'percent'));
}
