import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';

/** Its id is the request's, so that a repeated request costs nothing. */
export const creditEntrySchema = z.object({
  ...recordShape,
  delta: z.int(),
  reason: z.string(),
  refId: z.string(),
  userId: idField.nullable(),
});
export type CreditEntry = z.infer<typeof creditEntrySchema>;
