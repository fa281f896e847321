import { z } from 'zod';

import { TIME_ENTRY_MAX_MINUTES, TIME_NOTE_MAX_CHARS } from '@domain/limits/finance';
import { idField, ownedRecordShape, textField } from '@domain/schemas/fields';
import { bookDayField } from '@domain/schemas/finance-fields';

export const timeEntryFields = z.object({
  projectId: idField,
  phaseId: idField.nullable(),
  day: bookDayField,
  minutes: z
    .int('Enter whole minutes')
    .min(1, 'Log at least a minute')
    .max(TIME_ENTRY_MAX_MINUTES, 'An entry holds at most 24 hours. For minutes, write 90m'),
  billable: z.boolean(),
  note: textField(TIME_NOTE_MAX_CHARS),
});
export const timeEntrySchema = timeEntryFields.extend({
  ...ownedRecordShape,
  /** Set by the server while an invoice holds these hours, which locks them. */
  invoiceId: idField.nullable().default(null),
});
export type TimeEntryFields = z.infer<typeof timeEntryFields>;
export type TimeEntry = z.infer<typeof timeEntrySchema>;
