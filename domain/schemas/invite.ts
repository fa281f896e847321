import { z } from 'zod';

import { emailField, idField, recordShape } from '@domain/schemas/fields';
import { ROLES } from '@domain/schemas/studio';

export const inviteFields = z.object({ email: emailField.toLowerCase(), role: z.enum(ROLES) });
export type InviteFields = z.infer<typeof inviteFields>;

/** Its id derives from the address, so that a studio has one invite for each. */
export const inviteSchema = inviteFields.extend({
  ...recordShape,
  invitedBy: idField,
  expiresAt: z.number(),
});
export type Invite = z.infer<typeof inviteSchema>;
