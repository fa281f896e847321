import { z } from 'zod';

import { TIME_ZONE_MAX_CHARS } from '@domain/limits/people';
import { currencyField, idField, nameField, recordShape } from '@domain/schemas/fields';
import { styleProfileSchema } from '@domain/schemas/style-profile';

export const AUTONOMY_LEVELS = ['ask_all', 'ask_sensitive', 'auto_internal'] as const;
export type Autonomy = (typeof AUTONOMY_LEVELS)[number];

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** What an owner sets when creating a studio, and can change later. */
export const studioFields = z.object({
  name: nameField,
  currency: currencyField,
  timeZone: z.string().max(TIME_ZONE_MAX_CHARS).refine(isTimeZone, 'Choose a time zone'),
});
export type StudioFields = z.infer<typeof studioFields>;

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
  showsFirstSteps: z.boolean().default(false),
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

export const profileFields = z.object({ displayName: nameField });

export const userSchema = z.object({
  ...recordShape,
  email: z.string(),
  displayName: nameField,
  studioIds: z.array(idField),
  /** Where deleting the account must also look for the user's private data. */
  formerStudioIds: z.array(idField).default([]),
  voiceOn: z.boolean(),
});
export type UserProfile = z.infer<typeof userSchema>;
