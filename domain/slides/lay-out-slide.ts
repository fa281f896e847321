import type { PieceFields, Slide } from '@domain/schemas/marketing';
import type { Typeface } from '@domain/schemas/style-profile';
import { inkOn } from '@domain/slides/colours';
import type { TextStyle } from '@domain/slides/fit-text';
import { LABEL_STYLE, LAYOUTS, type Picture } from '@domain/slides/layouts';
import { type Box, type Brand, CANVASES, type Scene } from '@domain/slides/scene';
import { placeLogo, rectangle, setText } from '@domain/slides/slide-parts';

const MARGIN_PX = 72;
const HEADLINE_MAX_HEIGHT_PX = 250;
const HEADLINE_GAP_PX = 48;
const FOOTER_HEIGHT_PX = 72;
const FOOTER_GAP_PX = 20;
const SIGNATURE_WIDTH_PX = 400;
const LOGO_MAX_WIDTH_PX = 300;

const HEADLINE_STYLES: Record<Typeface, TextStyle> = {
  serif: { typeface: 'serif', maxSizePx: 88, leading: 1.06, tracking: 0 },
  sans: { typeface: 'sans', maxSizePx: 72, leading: 1.14, tracking: -0.025 },
};

type SlideContent = Pick<PieceFields, 'format' | 'title'> &
  Pick<Slide, 'headline' | 'layout'> & { picture: Picture };

/** The piece's title at the left; at the right the logo or, without one, the studio's name. */
function signOff(title: string, brand: Brand, box: Box, colours: { ground: string; ink: string }) {
  const rightEnd = (width: number) => ({ ...box, left: box.left + box.width - width, width });
  const label = (text: string, space: Box, anchor: 'start' | 'end') =>
    setText(text.toUpperCase(), LABEL_STYLE, space, { anchor, fill: colours.ink, rests: 'middle' })
      .lines;

  const logo = placeLogo(brand.styleProfile, rightEnd(LOGO_MAX_WIDTH_PX), colours);
  return {
    logo,
    lines: [
      ...label(
        title,
        { ...box, width: box.width - SIGNATURE_WIDTH_PX - 2 * FOOTER_GAP_PX },
        'start',
      ),
      ...(logo ? [] : label(brand.name, rightEnd(SIGNATURE_WIDTH_PX), 'end')),
    ],
  };
}

/** Builds from the bottom up: footer, headline, and the picture in the room that is left. */
export function layOutSlide(content: SlideContent, brand: Brand): Scene {
  const { picture } = content;
  const { width, height, safeTop, safeBottom } = CANVASES[content.format];
  const { palette, typeface } = brand.styleProfile;
  const [dark, light, accent] = palette;
  const layout =
    LAYOUTS[content.layout === 'compare' && !picture.beforePath ? 'gallery' : content.layout];
  const ground = { dark, light, accent }[layout.ground];
  const ink = inkOn(ground, palette);
  const above = (bottom: number, rowHeight: number) => ({
    left: MARGIN_PX,
    top: bottom - rowHeight,
    width: width - 2 * MARGIN_PX,
    height: rowHeight,
  });

  const footerBox = above(height - safeBottom, FOOTER_HEIGHT_PX);
  const footer = signOff(content.title, brand, footerBox, { ground, ink });
  const rule = above(footerBox.top - FOOTER_GAP_PX, 1);

  const style = HEADLINE_STYLES[typeface];
  const headline = setText(
    content.headline,
    { ...style, maxSizePx: Math.round(style.maxSizePx * layout.scale) },
    above(rule.top - HEADLINE_GAP_PX, Math.round(HEADLINE_MAX_HEIGHT_PX * layout.scale)),
    { anchor: layout.anchor, fill: ink, rests: 'bottom' },
  );
  const hasHeadline = headline.lines.length > 0;
  const freeBottom = hasHeadline ? headline.top - HEADLINE_GAP_PX : rule.top;

  const {
    photos,
    shade = null,
    shapes = [],
    lines = [],
  } = layout.arrange({
    page: { left: 0, top: 0, width, height },
    free: above(freeBottom, freeBottom - safeTop),
    picture,
    ground,
    ink,
    accent,
  });
  return {
    width,
    height,
    ground,
    photos,
    shade,
    shapes: hasHeadline ? [...shapes, { d: rectangle(rule), fill: ink }] : shapes,
    lines: [...headline.lines, ...lines, ...footer.lines],
    logo: footer.logo,
  };
}
