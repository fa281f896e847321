import { sumOf } from '@domain/rules/sum';
import type { Typeface } from '@domain/schemas/style-profile';
import GLYPHS from '@domain/slides/glyph-widths.json';

export type TextStyle = {
  typeface: Typeface;
  maxSizePx: number;
  /** Line height and letter spacing, as parts of the size. */
  leading: number;
  tracking: number;
};

const MIN_SIZE_PX = 6;
/** Text shrinks to this part of its size to keep a long word whole, and then cuts the word. */
const WHOLE_WORD_MIN_SCALE = 0.5;
const GLYPH_INDEX = new Map([...GLYPHS.characters].map((character, index) => [character, index]));

/** Composed, since a phone may send "é" as "e" and an accent. */
function charactersOf(text: string) {
  return [...text.normalize('NFC').replace(/\s/g, ' ')];
}

/** The first character that the slides' fonts lack, such as an emoji. */
export function firstUnprintable(text: string) {
  return charactersOf(text).find((character) => !GLYPH_INDEX.has(character));
}

function widthInEms(text: string, { typeface, tracking }: TextStyle) {
  return sumOf(
    [...text],
    (character) => (GLYPHS[typeface][GLYPH_INDEX.get(character) ?? 0] ?? 0) / 1000 + tracking,
  );
}

/** Joins `parts` into as few runs as fit. */
function pack(parts: string[], joint: string, fits: (run: string) => boolean) {
  const runs: string[] = [];
  for (const part of parts) {
    const longer = runs.at(-1) + joint + part;
    if (runs.length > 0 && fits(longer)) runs[runs.length - 1] = longer;
    else runs.push(part);
  }
  return runs;
}

/** Breaks text into lines, at the largest size at which all of it fits the space. */
export function fitText(text: string, style: TextStyle, space: { width: number; height: number }) {
  const words = charactersOf(text)
    .filter((character) => GLYPH_INDEX.has(character))
    .join('')
    .split(' ')
    .filter(Boolean);

  for (let sizePx = style.maxSizePx; ; sizePx -= 2) {
    const within = (width: number) => (run: string) => widthInEms(run, style) * sizePx <= width;
    const fits = within(space.width);
    if (sizePx > style.maxSizePx * WHOLE_WORD_MIN_SCALE && !words.every(fits)) continue;

    const parts = words.flatMap((word) => pack([...word], '', fits));
    let lines = pack(parts, ' ', fits);
    const height = Math.round(lines.length * sizePx * style.leading);
    if (height > space.height && sizePx > MIN_SIZE_PX) continue;

    // The narrowest measure that needs no more lines evens them out, so no word is left dangling.
    for (const share of [0.9, 0.8, 0.7, 0.6]) {
      const evener = pack(parts, ' ', within(space.width * share));
      if (evener.length === lines.length) lines = evener;
    }
    return { lines, sizePx, height };
  }
}
