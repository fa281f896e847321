import type { PieceFormat } from '@domain/schemas/marketing';
import type { StyleProfile, Typeface } from '@domain/schemas/style-profile';

export type Brand = { name: string; styleProfile: StyleProfile };
export type Box = { left: number; top: number; width: number; height: number };

/** How much of a line lies to the left of its `x`. */
export const ANCHOR_SHARES = { start: 0, middle: 0.5, end: 1 };

/** One line, already broken and sized. `y` is its baseline. */
export type TextLine = {
  text: string;
  x: number;
  y: number;
  anchor: keyof typeof ANCHOR_SHARES;
  typeface: Typeface;
  sizePx: number;
  trackingPx: number;
  fill: string;
};

/** A slide in pixels, from back to front. The preview and the files draw this and nothing else. */
export type Scene = {
  width: number;
  height: number;
  ground: string;
  /** Each is cropped about its centre to fill its box. */
  photos: { path: string | null; box: Box }[];
  /** Fades in over the photo, from its top down, by `SHADE_STOPS`. */
  shade: { box: Box; fill: string } | null;
  /** SVG paths, filled even-odd. */
  shapes: { d: string; fill: string }[];
  lines: TextLine[];
  logo: { path: string; box: Box; tint: string | null } | null;
};

export const SHADE_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.15, opacity: 0.1 },
  { offset: 0.5, opacity: 0.62 },
  { offset: 1, opacity: 0.9 },
];

const FEED_CANVAS = { width: 1080, height: 1350, safeTop: 72, safeBottom: 64 };

export const CANVASES: Record<PieceFormat, typeof FEED_CANVAS> = {
  post: FEED_CANVAS,
  carousel: FEED_CANVAS,
  // Social apps lay their own controls over the top and bottom of a reel.
  reel: { width: 1080, height: 1920, safeTop: 216, safeBottom: 300 },
};
