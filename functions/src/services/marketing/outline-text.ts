import { ANCHOR_SHARES, type TextLine } from '@domain/slides/scene';
import type { SlideFonts } from '@server/services/marketing/slide-fonts';

/** A line as an SVG path, so that no installed font is needed and no user's text enters markup. */
export function outlineText(line: TextLine, fonts: SlideFonts) {
  const font = fonts[line.typeface];
  const scale = line.sizePx / font.unitsPerEm;
  // As on screen, spaced letters are not joined into ligatures.
  const { glyphs, positions, advanceWidth } = font.layout(line.text, {
    liga: line.trackingPx === 0,
  });
  const width = advanceWidth * scale + glyphs.length * line.trackingPx;

  let pen = line.x - width * ANCHOR_SHARES[line.anchor];
  const outlines = positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const [x, y] = [pen + xOffset * scale, line.y - yOffset * scale];
    pen += xAdvance * scale + line.trackingPx;
    return glyphs[index]?.path.transform(scale, 0, 0, -scale, x, y).toSVG();
  });
  return `<path fill="${line.fill}" d="${outlines.join('')}"/>`;
}
