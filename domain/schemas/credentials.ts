import { z } from 'zod';

import { PASSWORD_MAX_CHARS, PASSWORD_MIN_CHARS } from '@domain/limits/people';
import { emailField } from '@domain/schemas/fields';

export const resetFields = z.object({ email: emailField });

export const signInFields = resetFields.extend({
  password: z.string().min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof signInFields>;

export const signUpFields = resetFields.extend({
  password: z
    .string()
    .min(PASSWORD_MIN_CHARS, `Use at least ${PASSWORD_MIN_CHARS} characters`)
    .max(PASSWORD_MAX_CHARS, `Use at most ${PASSWORD_MAX_CHARS} characters`),
});
