import { daysBetween } from '@domain/rules/dates';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Saying } from '@server/services/assistant/interpreter/meaning';
import { says } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import type { Subject } from '@server/services/assistant/interpreter/slots/subject';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { RecordType } from '@server/services/assistant/memory';
import type { FieldsInput } from '@server/services/assistant/tools/record-fields';

/** What happened longer ago is history, which the records may have outlived. */
const NEWS_MAX_DAYS = 31;

/** `words` follows the record's name: "to won". */
export type Applied = {
  fields?: FieldsInput;
  shiftDays?: number;
  words: string;
  isUnsure?: boolean;
};

/** A new value, read before the record that it is for. It tells which types that record can be of. */
export type Edit = {
  types: readonly RecordType[];
  applyTo(subject: Subject<RecordType>): Applied | Saying;
};

export type EditReader = (clause: Clause, scene: Scene) => Edit | undefined;

/** In "from A to B", takes A, which only says how things were. */
export function takeFormer(clause: Clause, ...cues: readonly Cue[]) {
  const [first, second] = clause.all(...cues);
  if (first && second && says(clause.before(first, 'article'), 'from')) clause.use(first);
}

/** "We won it yesterday" dates the news, and asks for no date to be set. */
export function takeTimeOfNews(clause: Clause, { today }: Scene) {
  const term = clause.find('when');
  if (!term?.when || says(clause.before(term), 'for', 'by', 'from')) return;

  const { ahead, behind, isDay } = term.when;
  const isOver =
    ahead.to <= today ||
    (clause.mood === 'statement' &&
      (isDay ? !clause.has('be') && behind.to <= today : ahead.from < today));
  if (isOver && daysBetween(behind.to, today) <= NEWS_MAX_DAYS) clause.use(term);
}
