import { add, scale, type Vec } from '@dev/stand-ins/imaging/maths/vector';
import {
  colourAt,
  paint,
  type Picture,
  setColour,
  toPicture,
  toSharp,
} from '@dev/stand-ins/imaging/picture';
import type { Size } from '@server/ports/imaging';

/** The draft takes one ray for this many pixels each way. */
const DRAFT_PX = 3;
// Differences between neighbouring pixels, of 255.
const DETAIL_CONTRAST = 9;
const JAGGED_CONTRAST = 30;

type Sampler = (x: number, y: number) => Vec;

function difference(pixels: Uint8ClampedArray, from: number, to: number) {
  const red = Math.abs((pixels[from] ?? 0) - (pixels[to] ?? 0));
  return Math.max(red, Math.abs((pixels[from + 2] ?? 0) - (pixels[to + 2] ?? 0)));
}

/** Across the square of four pixels that begins at this one. */
function contrastAt({ pixels, width }: Picture, x: number, y: number) {
  const at = (y * width + x) * 3;
  const below = at + width * 3;
  return Math.max(difference(pixels, at, below + 3), difference(pixels, at + 3, below));
}

function drawDetail(picture: Picture, draft: Picture, sample: Sampler) {
  for (let y = 0; y < picture.height; y += 1) {
    const row = Math.trunc((y - 1) / DRAFT_PX);
    for (let x = 0; x < picture.width; x += 1) {
      if (contrastAt(draft, Math.trunc((x - 1) / DRAFT_PX), row) > DETAIL_CONTRAST)
        setColour(picture, x, y, sample(x, y));
    }
  }
}

function smoothEdges(picture: Picture, sample: Sampler) {
  const { width, height } = picture;
  const jagged = picture.pixels.slice();
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const at = (y * width + x) * 3;
      const across = Math.max(difference(jagged, at, at - 3), difference(jagged, at, at + 3));
      const down = Math.max(
        difference(jagged, at, at - width * 3),
        difference(jagged, at, at + width * 3),
      );
      if (Math.max(across, down) < JAGGED_CONTRAST) continue;

      const others = add(sample(x + 0.36, y + 0.28), sample(x - 0.28, y - 0.36));
      setColour(picture, x, y, scale(add(colourAt(picture, x, y), others), 1 / 3));
    }
  }
}

/** Spends rays where they show: few on a plain wall, one a pixel on detail, three on an edge. */
export async function drawAdaptively({ width, height }: Size, sample: Sampler) {
  const draft = paint(
    { width: Math.ceil(width / DRAFT_PX) + 1, height: Math.ceil(height / DRAFT_PX) + 1 },
    (column, row) => sample(column * DRAFT_PX + 1, row * DRAFT_PX + 1),
  );
  const picture = await toPicture(
    toSharp(draft)
      .resize(draft.width * DRAFT_PX, draft.height * DRAFT_PX, { kernel: 'linear' })
      .extract({ left: 0, top: 0, width, height }),
  );
  drawDetail(picture, draft, sample);
  smoothEdges(picture, sample);
  return picture;
}
