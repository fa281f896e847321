import type { StyleProfile } from '@domain/schemas/style-profile';
import { isLogoLostOn } from '@domain/slides/colours';
import { fitText, type TextStyle } from '@domain/slides/fit-text';
import { ANCHOR_SHARES, type Box, type Scene, type TextLine } from '@domain/slides/scene';

/** From the middle of a line down to its baseline, as a part of the size. */
const BASELINE_DROP = 0.34;

export function rectangle({ left, top, width, height }: Box) {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** A box whose top is a half circle. */
export function archway({ left, top, width, height }: Box) {
  const radius = width / 2;
  return `M${left} ${top + radius}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}h${-width}z`;
}

type Setting = Pick<TextLine, 'anchor' | 'fill'> & { rests: 'middle' | 'bottom' };

/** Sets text inside `box`. `top` is where its first line begins. */
export function setText(
  text: string,
  style: TextStyle,
  box: Box,
  { anchor, fill, rests }: Setting,
) {
  const { lines, sizePx, height } = fitText(text, style, box);
  const top = box.top + Math.round((box.height - height) / (rests === 'middle' ? 2 : 1));
  return {
    top,
    lines: lines.map((line, index): TextLine => ({
      text: line,
      x: box.left + box.width * ANCHOR_SHARES[anchor],
      y: Math.round(top + sizePx * ((index + 0.5) * style.leading + BASELINE_DROP)),
      anchor,
      typeface: style.typeface,
      sizePx,
      trackingPx: sizePx * style.tracking,
      fill,
    })),
  };
}

/** The logo at the right of `space`, drawn in `ink` where its own colour would be lost. */
export function placeLogo(
  { logoPath, logoAspect, logoColour }: StyleProfile,
  space: Box,
  { ground, ink }: { ground: string; ink: string },
): Scene['logo'] {
  if (!logoPath) return null;

  const width = Math.ceil(Math.min(space.width, space.height * logoAspect));
  const height = Math.ceil(Math.min(space.height, space.width / logoAspect));
  return {
    path: logoPath,
    box: {
      left: space.left + space.width - width,
      top: space.top + Math.floor((space.height - height) / 2),
      width,
      height,
    },
    tint: isLogoLostOn(ground, logoColour) ? ink : null,
  };
}
