import type { Applied } from '@server/services/assistant/interpreter/changes/edit';
import { readDateEdit } from '@server/services/assistant/interpreter/changes/edit-date';
import {
  DETAIL_READERS,
  readClearing,
} from '@server/services/assistant/interpreter/changes/edit-details';
import {
  readStateEdit,
  readWinning,
} from '@server/services/assistant/interpreter/changes/edit-state';
import {
  readShareEdit,
  readValueEdit,
} from '@server/services/assistant/interpreter/changes/edit-value';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { headOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { takeTargets } from '@server/services/assistant/interpreter/slots/bulk';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import {
  changeOf,
  missingSubject,
  takeSubject,
} from '@server/services/assistant/interpreter/slots/subject';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import { allOf } from '@server/services/assistant/wording/markdown';

const READERS = [
  ...DETAIL_READERS,
  readDateEdit,
  readValueEdit,
  readShareEdit,
  readStateEdit,
  readWinning,
];

/** "Milo finished the survey" is the same news whoever did it. */
function takeDoer(clause: Clause) {
  const [doer] = namesOf(clause, 'members');
  if (doer && doer === headOf(clause.terms) && !is(clause.after(doer), 'possessive'))
    clause.use(doer);
  clause.use(
    clause
      .all('contacts')
      .find(
        (term) =>
          says(term, 'client') && is(clause.after(term, 'have', 'filler'), 'won', 'on_hold'),
      ),
  );
  clause.use(
    clause
      .all('set')
      .find((term) => says(term, 'put') && is(clause.before(term, 'filler'), 'be', 'have')),
  );
}

/** "I sent the survey to Ann" is the same news as "I sent the survey". */
function takeRecipient(clause: Clause) {
  if (!clause.all('done').some((term) => says(term, 'sent', 'issued', 'delivered', 'submitted')))
    return;
  clause.use(namesOf(clause, 'contacts').find((term) => says(clause.before(term), 'to')));
}

/** "Reschedule the survey" lacks only its day. */
const askForDay: Pattern = (clause, scene) => {
  if (!says(clause.verb, 'move', 'push', 'postpone', 'delay', 'reschedule')) return undefined;
  const subject = takeSubject(clause, scene, ['deadlines']);
  return subject && clause.leftovers().length === 0 ? askForMore('To which day?') : undefined;
};

/** Any number of new values for the same records, ordered or told as news. */
export const update: Pattern = (clause, scene) => {
  const isOrder = clause.orders('set', 'setState', 'shift', 'rename', 'remove');
  if (!isOrder && clause.mood === 'order') return undefined;
  if (!isOrder) for (const take of [takeDoer, takeRecipient]) take(clause);

  // "Record that …", "update it to say …".
  const telling = clause.terms.find(
    (term) => says(term, 'say', 'show', 'reflect') && says(clause.before(term), 'to'),
  );
  const opener = clause.verb && clause.after(clause.verb);
  if (says(clause.verb, 'record', 'log', 'note') && says(opener, 'that') && clause.has('name'))
    clause.use(opener);
  if (isOrder && telling)
    clause.use(telling, ...clause.following(telling).filter((term) => is(term, 'it', 'them')));

  const readers = is(clause.verb, 'remove') && !is(clause.verb, 'set') ? [readClearing] : READERS;
  const edits = readers.flatMap((read) => read(clause, scene) ?? []);
  if (edits.length === 0) return askForDay(clause, scene);

  const types = RECORD_TYPES.filter((type) => edits.every((edit) => edit.types.includes(type)));
  const subject = takeTargets(clause, scene, types);
  if (!subject) return isOrder ? missingSubject(clause) : undefined;
  if (isSaying(subject)) return subject;
  if (!isOrder && !subject.term && subject.care !== 'confirm') return undefined;

  const results = edits.map((edit) => edit.applyTo(subject));
  const refusal = results.find(isSaying);
  if (refusal) return refusal;

  const applied = results as Applied[];
  const input = {
    type: subject.type,
    records: subject.ids,
    fields: Object.assign({}, ...applied.map(({ fields }) => fields)),
    shiftDays: applied.find(({ shiftDays }) => shiftDays)?.shiftDays,
  };
  const summary = `change ${subject.label} ${allOf(applied.map(({ words }) => words))}`;
  const change = changeOf(subject, summary, { tool: 'updateRecords', input });
  return applied.some(({ isUnsure }) => isUnsure) ? { ...change, care: 'confirm' } : change;
};
