import type { Font } from 'fontkit';

const FONT_FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  sans: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  serif: '@expo-google-fonts/eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf',
};

type FontName = keyof typeof FONT_FILES;

const opened: Partial<Record<FontName, Font>> = {};

export const fontPath = (name: FontName) => require.resolve(FONT_FILES[name]);

/** The fonts draw a box for a tab, and a run of blank lines could fill a page. */
export function asPrinted(text: string) {
  return text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n\s+\n/g, '\n\n');
}

/** The first character that would print as a box. */
export async function missingGlyph(text: string, name: FontName = 'regular') {
  const { openSync } = await import('fontkit');
  const font = (opened[name] ??= openSync(fontPath(name)) as Font);
  return asPrinted(text)
    .match(/\S/gu)
    ?.find((character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}
