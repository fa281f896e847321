import tokens from '@/constants/tokens.json';

export const COLORS = tokens.colors;

export type Accent = 'lavender' | 'teal' | 'red' | 'gold' | 'sky' | 'soft';
export type Tone = Accent | 'ink' | 'faint' | 'onBright';

// Tailwind finds a class only where it is written out whole.
export const TEXT_TONES: Record<Tone, string> = {
  ink: 'text-ink',
  soft: 'text-soft',
  faint: 'text-faint',
  onBright: 'text-onBright',
  lavender: 'text-lavender',
  teal: 'text-teal',
  red: 'text-red',
  gold: 'text-gold',
  sky: 'text-sky',
};

export const ACCENT_FILLS: Record<Accent, string> = {
  lavender: 'bg-lavender/15',
  teal: 'bg-teal/10',
  red: 'bg-red/10',
  gold: 'bg-gold/10',
  sky: 'bg-sky/10',
  soft: 'bg-soft/10',
};

export const ACCENT_OUTLINES: Record<Accent, string> = {
  lavender: 'border-lavender/35',
  teal: 'border-teal/35',
  red: 'border-red/35',
  gold: 'border-gold/35',
  sky: 'border-sky/35',
  soft: 'border-hairline',
};
