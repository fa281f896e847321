import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';

export const notificationSchema = z.object({
  ...recordShape,
  userId: idField,
  type: z.enum(['task_done', 'approval_needed', 'mention', 'assigned', 'changed', 'alert']),
  title: z.string(),
  body: z.string(),
  targetPath: z.string(),
  /** Holds finance, so that it is removed when its reader stops being a studio owner. */
  ownersOnly: z.boolean(),
  read: z.boolean(),
});
export type StudioNotification = z.infer<typeof notificationSchema>;
