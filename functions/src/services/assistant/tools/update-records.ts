import { z } from 'zod';

import type { RecordOf } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { SHIFT_MAX_DAYS } from '@domain/limits/assistant';
import { addDays } from '@domain/rules/dates';
import type { FieldValues } from '@domain/schemas/action';
import { describeField, fieldLabels } from '@server/services/actions/preview';
import type { RecordType } from '@server/services/assistant/memory';
import { lookUpAll } from '@server/services/assistant/records/look-up';
import { fieldsInput, toStoredFields } from '@server/services/assistant/tools/record-fields';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool, recordsInput } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { allOf, escapeMarkdown, linkTo } from '@server/services/assistant/wording/markdown';

function shiftedDate(record: RecordOf<RecordType>, days: number) {
  const date = 'dueAt' in record ? record.dueAt : 'expectedClose' in record && record.expectedClose;
  if (!date) throw new Refusal('failed-precondition', 'That has no date to move.');
  return addDays(date, days);
}

async function sayFields(turn: Turn, type: RecordType, record: FieldValues, fields: FieldValues) {
  const changed = Object.entries(fieldLabels(type)).filter(([field]) => field in fields);
  const parts = changed.map(async ([field, label]) => {
    const value = await describeField(turn, type, { ...record, ...fields }, field);
    return `${label.toLowerCase().replace(/^due$/, 'date')} is now ${escapeMarkdown(value) || 'empty'}`;
  });
  return allOf(await Promise.all(parts));
}

export const updateRecords = defineTool({
  description: 'Change fields of records. shiftDays moves their dates; negative is earlier.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    ...recordsInput,
    fields: fieldsInput.optional(),
    shiftDays: z
      .number()
      .refine((days) => Math.abs(days) <= SHIFT_MAX_DAYS, 'That is too far to move a date')
      .optional(),
  }),
  async run(turn, { type, records, fields: given, shiftDays }) {
    const wishes = (await lookUpAll(turn, type, records)).map(async (record) => {
      const date = shiftDays ? shiftedDate(record, shiftDays) : given?.date;
      const currency = 'currency' in record ? record.currency : undefined;
      const fields = await toStoredFields(turn, type, { ...given, date }, currency);
      const news = await sayFields(turn, type, record, fields);
      return {
        payload: { collection: type, id: record.id, fields },
        key: `${record.id}/${Object.keys(fields).join()}`,
        done: () => `I updated ${linkTo(turn, type, record)}: the ${news}.`,
      };
    });
    return requestActions(turn, 'record.update', type, await Promise.all(wishes));
  },
});
