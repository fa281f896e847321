import { unusableAnswer } from '@domain/rules/imaging-engines';
import type { DepthMap } from '@server/ports/imaging';

/** Vertices along each side. Their count must fit a 16-bit index. */
const GRID = 160;
/** Depth comes in any unit, so each world is scaled to the size of a room. */
const MEDIAN_DEPTH_M = 4;
const NEAREST_M = 0.5;
const FARTHEST_M = 40;
/** The picture's half width over the focal length: a wide lens, where the engine names none. */
const SPREAD = { usual: 0.7, least: 0.1, most: 3 };

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

function gridTriangles() {
  const indices: number[] = [];
  for (let row = 0; row < GRID - 1; row += 1) {
    for (let corner = row * GRID; corner < (row + 1) * GRID - 1; corner += 1) {
      const below = corner + GRID;
      indices.push(corner, below, corner + 1, corner + 1, below, below + 1);
    }
  }
  return new Uint16Array(indices);
}

/** Pushes each point of a picture out to its depth, as seen from the origin along -Z. */
export function worldMesh({ width, height, depth, focalPx }: DepthMap, aspect: number) {
  const points = Array.from({ length: GRID * GRID }, (_, index) => {
    const u = (index % GRID) / (GRID - 1);
    const v = Math.floor(index / GRID) / (GRID - 1);
    const pixel = Math.round(v * (height - 1)) * width + Math.round(u * (width - 1));
    return { u, v, distance: depth[pixel] ?? 0 };
  });

  const median = Float64Array.from(points, ({ distance }) => distance).sort()[points.length / 2];
  if (!median || median < 0) throw unusableAnswer('depth');

  const spread = focalPx ? clamp(width / 2 / focalPx, SPREAD.least, SPREAD.most) : SPREAD.usual;
  const positions = points.flatMap(({ u, v, distance }) => {
    // A point with no depth, such as sky, belongs behind the rest and not against the lens.
    const relative = distance > 0 ? distance / median : Infinity;
    const metres = clamp(relative * MEDIAN_DEPTH_M, NEAREST_M, FARTHEST_M);
    return [(2 * u - 1) * spread * metres, ((1 - 2 * v) * spread * metres) / aspect, -metres];
  });

  return {
    positions: new Float32Array(positions),
    uvs: new Float32Array(points.flatMap(({ u, v }) => [u, v])),
    indices: gridTriangles(),
    verticalFov: 2 * Math.atan(spread / aspect),
  };
}
