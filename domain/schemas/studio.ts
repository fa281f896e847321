import { z } from 'zod';

import { currencyField, idField, nameField, recordShape } from '@domain/schemas/fields';
import { styleProfileSchema } from '@domain/schemas/style-profile';

export const AUTONOMY_LEVELS = ['ask_all', 'ask_sensitive', 'auto_internal'] as const;
export type Autonomy = (typeof AUTONOMY_LEVELS)[number];

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const studioSchema = z.object({
  ...recordShape,
  name: nameField,
  currency: currencyField,
  timeZone: z.string(),
  autonomy: z.enum(AUTONOMY_LEVELS),
  creditBalance: z.int(),
  /** Set by the operator, since anyone can sign up. */
  mailAllowed: z.boolean(),
  styleProfile: styleProfileSchema,
  formatVersion: z.int(),
  /** Changes on a reseed or a restore, which makes devices discard their copy. */
  epoch: z.string(),
});
export type Studio = z.infer<typeof studioSchema>;

/** Its id is the user's. A leaver's document stays, inactive, to keep their name. */
export const memberSchema = z.object({
  ...recordShape,
  name: nameField,
  email: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  maySendMail: z.boolean(),
  /** Standing approval: "Always accept colleagues' edits". */
  acceptsEdits: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const userSchema = z.object({
  ...recordShape,
  email: z.string(),
  displayName: nameField,
  studioIds: z.array(idField),
  voiceOn: z.boolean(),
});
export type UserProfile = z.infer<typeof userSchema>;
