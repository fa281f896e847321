import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PIECE_FORMATS, SLIDE_LAYOUTS } from '@domain/schemas/marketing';
import { DEFAULT_STYLE_PROFILE, TYPEFACES } from '@domain/schemas/style-profile';
import { contrast } from '@domain/slides/colours';
import { firstUnprintable, fitText } from '@domain/slides/fit-text';
import GLYPHS from '@domain/slides/glyph-widths.json';
import { layOutSlide } from '@domain/slides/lay-out-slide';
import { ANCHOR_SHARES } from '@domain/slides/scene';
import { loadSlideFonts } from '@server/services/marketing/slide-fonts';

const picture = { path: 'after.jpg', beforePath: 'before.jpg' };
const slide = { format: 'post', layout: 'gallery', title: 'Loft', headline: 'Light', picture };
const brandWith = (style) => ({
  name: 'Hart',
  styleProfile: { ...DEFAULT_STYLE_PROFILE, ...style },
});

const anyText = (maxLength) =>
  fc.string({
    unit: fc.oneof(fc.constantFrom(...GLYPHS.characters), fc.constantFrom('W', 'W', 'W', ' ')),
    maxLength,
    size: 'max',
  });
const anyColour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const anySlide = fc.record({
  format: fc.constantFrom(...PIECE_FORMATS),
  layout: fc.constantFrom(...SLIDE_LAYOUTS),
  title: anyText(48),
  headline: anyText(120),
});
const anyStyle = fc.record({
  typeface: fc.constantFrom(...TYPEFACES),
  palette: fc.tuple(anyColour, anyColour, anyColour),
});

test('any text is kept whole, stays on the page in the real font, and can be read', async () => {
  const fonts = await loadSlideFonts();
  fc.assert(
    fc.property(anySlide, anyStyle, anyText(120), (content, style, name) => {
      const scene = layOutSlide({ ...content, picture }, { ...brandWith(style), name });
      const printed = scene.lines.map(({ text }) => text).join('');
      expect(printed.replaceAll(' ', '')).toContain(
        content.headline.normalize().replaceAll(' ', ''),
      );

      for (const { text, x, y, anchor, typeface, sizePx, trackingPx, fill } of scene.lines) {
        const font = fonts[typeface];
        const width =
          (font.layout(text).advanceWidth * sizePx) / font.unitsPerEm + text.length * trackingPx;
        const left = x - width * ANCHOR_SHARES[anchor];
        expect(
          Math.min(left, scene.width - left - width, y - sizePx, scene.height - y),
        ).toBeGreaterThan(50);
        expect(contrast(fill, scene.ground)).toBeGreaterThanOrEqual(4.5);
      }
      for (const { box } of scene.photos) expect(box.height).toBeGreaterThan(350);
    }),
    { numRuns: 40 },
  );
});

test('lines are evened out, and a long word shrinks before it is cut', () => {
  const style = { typeface: 'sans', maxSizePx: 72, leading: 1.1, tracking: 0 };
  const linesOf = (text) => fitText(text, style, { width: 936, height: 250 }).lines;
  expect(linesOf('A house at the end of the lane')).toEqual(['A house at the', 'end of the lane']);
  expect(linesOf('Dachgeschossausbaugenehmigung')).toEqual(['Dachgeschossausbaugenehmigung']);
});

test('accents are printable however they are typed; emoji are not', () => {
  expect(firstUnprintable('Jir\u030ci\u0301 Müller,\u00a0Łódź <b>&')).toBeUndefined();
  expect(firstUnprintable('Home 🏠')).toBe('🏠');
});

test('a dark logo takes the colour of the text only on a dark ground', () => {
  const brand = brandWith({ logoPath: 'logo.png', logoAspect: 2, logoColour: '#111111' });
  expect(layOutSlide(slide, brand).logo).toMatchObject({
    tint: null,
    box: { width: 144, height: 72 },
  });
  expect(layOutSlide({ ...slide, layout: 'band' }, brand).logo.tint).toBe(
    DEFAULT_STYLE_PROFILE.palette[1],
  );
});

test('a comparison shows before and after, or one picture where there is no before', () => {
  const pathsOf = (shown) =>
    layOutSlide({ ...slide, layout: 'compare', picture: shown }, brandWith({})).photos.map(
      ({ path }) => path,
    );
  expect(pathsOf(picture)).toEqual(['before.jpg', 'after.jpg']);
  expect(pathsOf({ ...picture, beforePath: null })).toEqual(['after.jpg']);
});
