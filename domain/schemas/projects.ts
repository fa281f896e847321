import { z } from 'zod';

import { ADDRESS_MAX_CHARS, NOTES_MAX_CHARS, PHASES_MAX } from '@domain/limits';
import { NOTE_PHOTOS_MAX } from '@domain/limits/projects';
import { totalShare } from '@domain/rules/progress';
import {
  dayField,
  idField,
  nameField,
  ownedRecordShape,
  storedFileSchema,
  textField,
  titleField,
} from '@domain/schemas/fields';

const PERCENT_MESSAGE = 'Use a number from 0 to 100';

export const phaseSchema = z.object({
  /** Stable through renames, so that hours and invoices can point at it. */
  id: idField,
  name: nameField,
  percent: z
    .int('Use a whole number from 0 to 100')
    .min(0, PERCENT_MESSAGE)
    .max(100, PERCENT_MESSAGE),
  /** The phase's share of the fee, in per cent. */
  share: z.number(PERCENT_MESSAGE).min(0, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
});
export type Phase = z.infer<typeof phaseSchema>;

const phaseList = z
  .array(phaseSchema)
  .max(PHASES_MAX, `A project has at most ${PHASES_MAX} phases`);

export const PROJECT_STATUSES = ['active', 'on_hold', 'done', 'archived'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const projectFields = z.object({
  name: nameField,
  clientId: idField.nullable(),
  dealId: idField.nullable(),
  status: z.enum(PROJECT_STATUSES),
  siteAddress: textField(ADDRESS_MAX_CHARS),
  phases: phaseList.superRefine((phases, context) => {
    // On the last share, which a form shows beside the total.
    if (totalShare(phases) > 100)
      context.addIssue({
        code: 'custom',
        path: [phases.length - 1, 'share'],
        message: 'The shares add up to over 100%',
      });
  }),
});
export const projectSchema = projectFields.extend({ ...ownedRecordShape, phases: phaseList });
export type ProjectFields = z.infer<typeof projectFields>;
export type Project = z.infer<typeof projectSchema>;

/** Its owner is the person it is assigned to. With no project, it is a task. */
export const deadlineFields = z.object({
  title: titleField,
  projectId: idField.nullable(),
  dueAt: dayField,
  done: z.boolean(),
});
export const deadlineSchema = deadlineFields.extend(ownedRecordShape);
export const assignedDeadlineFields = deadlineFields.extend({ ownerId: idField });
export type DeadlineFields = z.infer<typeof deadlineFields>;
export type Deadline = z.infer<typeof deadlineSchema>;

export const documentFields = z.object({
  name: nameField,
  projectId: idField,
  file: storedFileSchema,
});
export const documentSchema = documentFields.extend(ownedRecordShape);
export type DocumentFields = z.infer<typeof documentFields>;
export type ProjectDocument = z.infer<typeof documentSchema>;

export const TOO_MANY_PHOTOS = `A note holds at most ${NOTE_PHOTOS_MAX} photos`;

export const noteFields = z.object({
  projectId: idField,
  /** The day of the visit, which may be before the note was written. */
  day: dayField,
  text: textField(NOTES_MAX_CHARS).min(1, 'Write what you saw or agreed'),
  photos: z.array(storedFileSchema).max(NOTE_PHOTOS_MAX, TOO_MANY_PHOTOS),
});
export const noteSchema = noteFields.extend(ownedRecordShape);
export type NoteFields = z.infer<typeof noteFields>;
export type SiteNote = z.infer<typeof noteSchema>;
