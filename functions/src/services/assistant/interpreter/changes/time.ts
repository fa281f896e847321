import { formatDuration } from '@domain/rules/duration';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { firstRun, takeText } from '@server/services/assistant/interpreter/slots/free-text';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';
import { takeWork } from '@server/services/assistant/interpreter/slots/work';
import { DOUBT_CUES } from '@server/services/assistant/interpreter/vocabulary/cues';

export const logTime: Pattern = (clause, scene) => {
  const duration = clause.take('duration');
  const isWorked = clause.takeAll('worked');
  const isTold =
    isWorked ||
    (!duration?.text.includes(':') &&
      !clause.has('be', 'have', 'was', 'due', 'open', 'overdue', 'fees', 'above'));
  if (duration?.number === undefined || !(clause.verb ? clause.orders('create') : isTold))
    return undefined;
  if (clause.has('deadlines', 'leads', 'deals')) return undefined;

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

  // What is left says what the time went on, unless it is a doubt, a day to come or someone else.
  const run = firstRun(clause, clause.following(duration));
  // With no verb to say that it was worked, "2 hours on X sounds right" may be any remark.
  const [first] = run;
  const isSetOff =
    first &&
    !says(clause.before(first), 'to') &&
    (is(clause.before(first, 'article'), 'preposition', 'comma', 'colon') ||
      first.words.endsWith('ing'));
  const isNote =
    (clause.verb || isWorked || isSetOff) &&
    !run.some(
      (term) =>
        is(term, 'when', 'duration', 'denial', ...DOUBT_CUES) ||
        namesOf(clause, 'members').includes(term),
    );
  const note = isNote ? takeText(clause, run) : '';

  const { subject, ...place } = work;
  const input = { ...place, minutes: duration.number, day: dated?.when?.behind.to, billable, note };
  // "Schedule 2 hours" and "book 2 hours for Friday" more likely plan work than report it.
  const isPlan =
    says(clause.verb, 'schedule', 'pencil') ||
    (says(clause.verb, 'book') && (dated?.when?.ahead.to ?? '') > scene.today);
  const care = isPlan ? 'confirm' : subject.care;
  return changeOf(
    { ...subject, care },
    `log ${formatDuration(input.minutes)} on ${subject.label} for you`,
    {
      tool: 'logTime',
      input,
    },
  );
};
