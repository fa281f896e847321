import sharp from 'sharp';

import { MARK_BLOCKS, MARK_SIZE } from '@/constants/mark';
import { COLORS } from '@/constants/theme';

const ICONS = [
  { name: 'icon', pixels: 1024, margin: 11, background: COLORS.onBright },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', pixels: 1024, margin: 20, background: 'none' },
  { name: 'favicon', pixels: 96, margin: 4, background: COLORS.onBright },
];

const blocks = MARK_BLOCKS.map(
  (block) =>
    `<rect ${Object.entries(block)
      .map(([name, value]) => `${name}="${value}"`)
      .join(' ')}/>`,
);

for (const { name, pixels, margin, background } of ICONS) {
  const size = MARK_SIZE + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" fill="${background}"/>
    <g fill="${COLORS.lavender}" transform="translate(${margin} ${margin})">${blocks.join('')}</g>
  </svg>`;
  void sharp(Buffer.from(svg)).png().toFile(`assets/${name}.png`);
}
