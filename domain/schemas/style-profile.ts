import { z } from 'zod';

export const styleProfileSchema = z.object({
  palette: z.array(z.string().regex(/^#[0-9a-f]{6}$/i)),
  tone: z.string(),
  logoPath: z.string().nullable(),
});
export type StyleProfile = z.infer<typeof styleProfileSchema>;

export const DEFAULT_STYLE_PROFILE: StyleProfile = {
  palette: ['#1F2A24', '#F4EFE6', '#B9714A'],
  tone: 'warm',
  logoPath: null,
};
