import { formatDuration } from '@domain/rules/duration';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { firstRun, takeText } from '@server/services/assistant/interpreter/slots/free-text';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';
import { takeWork } from '@server/services/assistant/interpreter/slots/work';
import { DOUBT_CUES } from '@server/services/assistant/interpreter/vocabulary/cues';

/** Any other verb, such as "schedule" or "set up", more likely plans time than reports it. */
const LOGGING = /^(log|add|put$|record|enter|track|register|book|pop|stick|capture|\w+ down)/;

/** Whether the time was worked by the speaker, and is no distance, wait or appointment. */
function isTimeWorked(clause: Clause, duration: Term, project: Term | undefined) {
  const lead = clause.before(duration);
  if (says(lead, 'in', 'back', 'forward') && clause.before(lead as Term) !== clause.verb)
    return false;
  if (clause.verb)
    return LOGGING.test(clause.verb.words) && !(says(clause.verb, 'book') && is(lead, 'article'));

  const worked = clause.terms.find((term) => is(term, 'worked'));
  if (worked) return !is(clause.before(worked, 'have', 'filler'), 'name');
  const link = project && clause.before(project, 'article');
  const isPlace =
    says(link, 'to', 'from') || (says(link, 'at') && (link?.start ?? 0) < duration.start);
  return project !== undefined && !isPlace;
}

/** What is left says what the time went on, unless it is a doubt, a day to come or someone else. */
function takeNote(clause: Clause, duration: Term) {
  const run = firstRun(clause, clause.following(duration));
  const [first] = run;
  const lead = first && clause.before(first, 'article');
  // "Add 2 hours to the estimate", "2 hours to go".
  if (!first || (says(lead, 'to') && (!clause.verb || lead !== clause.before(first)))) return '';

  // With no order to log it, "2 hours on X sounds right" may be any remark.
  const isSetOff =
    is(lead, 'preposition', 'comma', 'colon') ||
    first.words.endsWith('ing') ||
    (is(lead, 'name', 'when') && clause.terms.some((term) => is(term, 'worked')));
  const isNote =
    (clause.verb || isSetOff) &&
    !is(first, 'span', 'all') &&
    !(is(first, 'fees') && is(lead, 'name')) &&
    !run.some(
      (term) =>
        is(term, 'when', 'duration', 'denial', ...DOUBT_CUES) ||
        namesOf(clause, 'members').includes(term),
    );
  return isNote ? takeText(clause, run) : '';
}

export const logTime: Pattern = (clause, scene) => {
  const duration = clause.take('duration');
  const isTold =
    clause.takeAll('worked') ||
    (!duration?.text.includes(':') &&
      !is(duration, 'clockTime') &&
      !clause.has('be', 'have', 'was', 'due', 'open', 'overdue', 'fees', 'above'));
  if (duration?.number === undefined || !(clause.verb ? clause.orders('create') : isTold))
    return undefined;
  // "Add a site visit, 10am to 11am" is for the diary.
  const isSlot =
    is(duration, 'clockTime') && clause.verb && !says(clause.verb, 'log', 'record', 'track');
  if (isSlot || clause.has('deadlines', 'leads', 'deals')) return undefined;

  const billable = !clause.takeAll('unbillable');
  clause.takeAll('billable', 'hours', 'me');
  const dated = clause.all('when').find(({ when }) => when?.isDay && when.behind.to <= scene.today);
  clause.use(dated);

  const work = takeWork(clause, scene);
  if (!work)
    return (
      clause.verb &&
      (clause.has('unknown') ? missingSubject(clause) : askForMore('On which project?'))
    );
  if (isSaying(work)) return work;

  const { subject, ...place } = work;
  const note = takeNote(clause, duration);
  const input = { ...place, minutes: duration.number, day: dated?.when?.behind.to, billable, note };
  const isPlan = says(clause.verb, 'book') && (dated?.when?.ahead.to ?? '') > scene.today;
  const care = !isPlan && isTimeWorked(clause, duration, subject.term) ? subject.care : 'confirm';
  const summary = `log ${formatDuration(input.minutes)} on ${subject.label} for you`;
  return changeOf({ ...subject, care }, summary, { tool: 'logTime', input });
};
