import { type Scene, SHADE_STOPS } from '@domain/slides/scene';
import { rectangle } from '@domain/slides/slide-parts';
import { outlineText } from '@server/services/marketing/outline-text';
import { loadSlideFonts } from '@server/services/marketing/slide-fonts';

function shadeSvg({ box, fill }: NonNullable<Scene['shade']>) {
  const stops = SHADE_STOPS.map(
    ({ offset, opacity }) =>
      `<stop offset="${offset}" stop-color="${fill}" stop-opacity="${opacity}"/>`,
  );
  return `<linearGradient id="shade" x2="0" y2="1">${stops.join('')}</linearGradient>
    <path fill="url(#shade)" d="${rectangle(box)}"/>`;
}

/** Everything of a scene that is not a picture. */
export async function overlaySvg({ width, height, shade, shapes, lines }: Scene) {
  const fonts = await loadSlideFonts();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${shade ? shadeSvg(shade) : ''}
    ${shapes.map(({ d, fill }) => `<path fill="${fill}" fill-rule="evenodd" d="${d}"/>`).join('')}
    ${lines.map((line) => outlineText(line, fonts)).join('')}
  </svg>`;
}
