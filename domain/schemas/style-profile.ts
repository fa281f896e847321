import { z } from 'zod';

export const TONES = ['warm', 'refined', 'bold', 'technical'] as const;
export type CaptionTone = (typeof TONES)[number];

export const TYPEFACES = ['serif', 'sans'] as const;
export type Typeface = (typeof TYPEFACES)[number];

const colourField = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((text) => (text.startsWith('#') ? text : `#${text}`))
  .regex(/^#[0-9A-F]{6}$/, 'Use a hex colour, such as #CB8E68');

/** Dark, light and accent. */
const paletteField = z.tuple([colourField, colourField, colourField]);
export type Palette = z.infer<typeof paletteField>;

export const styleFields = z.object({
  palette: paletteField,
  tone: z.enum(TONES),
  typeface: z.enum(TYPEFACES),
});
export type StyleFields = z.infer<typeof styleFields>;

export const styleProfileSchema = styleFields.extend({
  /** A PNG that the server made from the upload. */
  logoPath: z.string().nullable(),
  /** Width over height. */
  logoAspect: z.number().positive(),
  /** The mean colour of a logo on a clear ground; null for one that brings its own ground. */
  logoColour: colourField.nullable(),
});
export type StyleProfile = z.infer<typeof styleProfileSchema>;

export const NO_LOGO = { logoPath: null, logoAspect: 1, logoColour: null };

export const PALETTES = {
  Clay: ['#1F2A24', '#F4EFE6', '#CB8E68'],
  Concrete: ['#18181A', '#F3F3F1', '#B8B5AD'],
  Blueprint: ['#14284B', '#F2F4F7', '#9DB8D9'],
  Sage: ['#2E3528', '#F1F0E6', '#A9B494'],
  Oxblood: ['#3A1518', '#F7EEE8', '#D9A892'],
  Ochre: ['#26211C', '#FAF5E9', '#D9A441'],
} satisfies Record<string, Palette>;

export const DEFAULT_STYLE_PROFILE: StyleProfile = {
  palette: PALETTES.Clay,
  tone: 'warm',
  typeface: 'serif',
  ...NO_LOGO,
};
