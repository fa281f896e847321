import { brightness } from '@dev/stand-ins/imaging/maths/vector';
import { colourAt, decodePicture, type Picture } from '@dev/stand-ins/imaging/picture';
import type { DepthMap, Jpeg } from '@server/ports/imaging';

const MAP_SIDE_PX = 320;
const SAMPLES_PER_LINE = 120;

/** Of the level or upright lines between two shares of the picture, the one along the strongest edge. */
function strongestLine(picture: Picture, axis: 'level' | 'upright', from: number, to: number) {
  const levelAt = (position: number, along: number) => {
    const [u, v] = axis === 'level' ? [along, position] : [position, along];
    return brightness(colourAt(picture, u * picture.width, v * picture.height));
  };

  let best = { position: (from + to) / 2, strength: 0 };
  for (let position = from; position <= to; position += 0.005) {
    let strength = 0;
    for (let along = 0; along < 1; along += 1 / SAMPLES_PER_LINE)
      strength += Math.abs(levelAt(position - 0.005, along) - levelAt(position + 0.005, along));
    if (strength > best.strength) best = { position, strength };
  }
  return best.position;
}

/** Takes the picture for the inside of a box, whose far wall is framed by its strongest edges. */
export async function estimateRoomDepth(photo: Jpeg): Promise<DepthMap> {
  const shrink = MAP_SIDE_PX / Math.max(photo.width, photo.height);
  const width = Math.round(photo.width * shrink);
  const height = Math.round(photo.height * shrink);
  const picture = await decodePicture(photo.bytes, { width, height });

  const left = strongestLine(picture, 'upright', 0.12, 0.3) - 0.5;
  const right = strongestLine(picture, 'upright', 0.7, 0.88) - 0.5;
  const ceiling = strongestLine(picture, 'level', 0.08, 0.25) - 0.5;
  const floor = strongestLine(picture, 'level', 0.72, 0.85) - 0.5;

  const depth = Float32Array.from({ length: width * height }, (_, index) => {
    const u = (index % width) / (width - 1) - 0.5;
    const v = Math.floor(index / width) / (height - 1) - 0.5;
    // A soft maximum rounds the corners, so that furniture which crosses one is not creased.
    const nearness = [1, Math.max(u / left, u / right), Math.max(v / ceiling, v / floor)];
    return nearness.reduce((sum, near) => sum + near ** 6, 0) ** (-1 / 6);
  });
  return { width, height, depth, focalPx: null };
}
