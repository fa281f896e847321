import { isDeepStrictEqual } from 'node:util';

import { formatDuration } from '@domain/rules/duration';
import { toDay } from '@server/services/assistant/interpreter/changes/edit-date';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { lastChange, type Scene } from '@server/services/assistant/interpreter/scene';
import { takeAmount } from '@server/services/assistant/interpreter/slots/amount';
import {
  changeOf,
  type Subject,
  takeSubject,
} from '@server/services/assistant/interpreter/slots/subject';
import { PLEASANTRIES, SEPARATORS } from '@server/services/assistant/interpreter/vocabulary/cues';
import { type RecordType } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';

// Messages that mean nothing without the change before them.

/** "Same for Oak Barn", "Oak Barn too". */
export const repeat: Pattern = (clause, scene) => {
  const last = lastChange(scene);
  if (last?.tool !== 'updateRecords' && last?.tool !== 'assignRecords') return undefined;
  if (!scene.memory.focus.some(({ id }) => last.input.records.includes(id))) return undefined;
  const isSame =
    clause.takeAll('same') || clause.terms.some((term) => says(term, 'too', 'as well'));
  if (clause.verb || !clause.has('name') || !(isSame || is(clause.terms[0], 'and')))
    return undefined;

  const subject = takeSubject(clause, scene, [last.input.type]);
  if (!subject || clause.leftovers().length > 0 || clause.has('be', 'have', 'we')) return undefined;
  if (isSaying(subject)) return subject;
  const call = { ...last, input: { ...last.input, records: subject.ids } } as ToolCall;
  const care = isSame ? subject.care : 'confirm';
  return changeOf({ ...subject, care }, `do the same for ${subject.label}`, call);
};

/** Takes "no", "sorry, I meant" or "make that", and gives the value if nothing else is said. */
function takeCorrection(clause: Clause) {
  const isMarked = clause.has('repair') || says(clause.verb, 'make');
  const [value, ...others] = clause.terms.filter(
    (term) =>
      !is(term, 'repair', 'it', 'was', ...SEPARATORS, ...PLEASANTRIES) &&
      !says(term, 'make', 'to', "'s"),
  );
  clause.use(...clause.terms);
  return isMarked && others.length === 0 ? value : undefined;
}

/** The values that the last change gave to this record. */
function lastFields(scene: Scene, { ids, label }: Subject<RecordType>) {
  const last = lastChange(scene);
  if (last?.tool === 'createRecords') return last.input.records.find(({ name }) => name === label);
  const isOwn = last?.tool === 'updateRecords' && isDeepStrictEqual(last.input.records, ids);
  return isOwn ? last.input.fields : undefined;
}

/** "No, Monday", "sorry, I meant 32k". */
export const amend: Pattern = (clause, scene) => {
  const term = takeCorrection(clause);
  const subject = term && takeSubject(clause, scene, ['deadlines', 'deals']);
  if (!subject || isSaying(subject)) return undefined;

  const { date, value } = lastFields(scene, subject) ?? {};
  const isAmount = value !== undefined && is(term, 'money');
  const amount = isAmount ? takeAmount(clause, scene.studio.currency, term) : undefined;
  const edit =
    date && term.when
      ? toDay(term.when, date)
      : amount !== undefined && { fields: { value: amount }, words: `to ${term.text}` };
  if (!edit || isSaying(edit)) return edit || undefined;

  return changeOf(subject, `change ${subject.label} ${edit.words}`, {
    tool: 'updateRecords',
    input: { type: subject.type, records: subject.ids, fields: edit.fields },
  });
};

/** "Make that 3 hours" replaces the entry, and adds no second one. */
export const amendTime: Pattern = (clause, scene) => {
  const last = lastChange(scene);
  const term = takeCorrection(clause);
  if (last?.tool !== 'logTime' || !is(term, 'duration') || !term?.number) return undefined;

  return {
    kind: 'change',
    calls: [
      { tool: 'undoLast', input: {} },
      { tool: 'logTime', input: { ...last.input, minutes: term.number } },
    ],
    summary: `undo the last thing that I did here, and log ${formatDuration(term.number)} instead`,
    targets: [],
    // Had the entry been refused, this would undo the change before it.
    care: 'confirm',
  };
};
