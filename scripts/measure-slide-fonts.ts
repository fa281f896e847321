import { writeFileSync } from 'node:fs';

import type { Font } from 'fontkit';

import { loadSlideFonts } from '@server/services/marketing/slide-fonts';

/** Latin with its accents, Greek, Cyrillic, Vietnamese, punctuation, currencies and arrows. */
const WANTED = /[ -~¡-¬®-žƠơƯưǍ-ǜȘ-țƏəʻʼΆ-ώЀ-џҐґẞẠ-ỹ‐-‧‰-›₠-₿№™⅓⅔←-↓−]/;
const LAST_CODE_POINT = 0x2212;

// Line breaks are worked out from this table, so they are the same on every device and on the server.
void loadSlideFonts().then(({ sans, serif }) => {
  const codePoints = Array.from({ length: LAST_CODE_POINT + 1 }, (_, point) => point).filter(
    (point) =>
      WANTED.test(String.fromCodePoint(point)) &&
      [sans, serif].every((font) => font.hasGlyphForCodePoint(point)),
  );
  const widths = (font: Font) =>
    codePoints.map((point) =>
      Math.round((1000 * font.glyphForCodePoint(point).advanceWidth) / font.unitsPerEm),
    );

  const table = {
    characters: String.fromCodePoint(...codePoints),
    sans: widths(sans),
    serif: widths(serif),
  };
  writeFileSync('domain/slides/glyph-widths.json', `${JSON.stringify(table)}\n`);
});
