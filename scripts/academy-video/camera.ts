import type { Point } from './room';

/** Metres, and degrees down and to the left. */
export type Camera = { height: number; depth: number; tilt: number; turn: number };

const NEAREST_M = 0.1;

function rotate(a: number, b: number, degrees: number) {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return [a * cos + b * sin, b * cos - a * sin] as const;
}

function seenFrom({ height, depth, tilt, turn }: Camera, [x, y, z]: Point): Point {
  const [right, ahead] = rotate(x, z - depth, turn);
  return [right, ...rotate(y - height, ahead, tilt)];
}

/** Cuts off the part of a polygon that lies behind the camera. */
function inFront(corners: Point[]) {
  return corners.flatMap((from, index): Point[] => {
    const to = corners[(index + 1) % corners.length] ?? from;
    const share = (NEAREST_M - from[2]) / (to[2] - from[2]);
    const crossing: Point = [
      from[0] + share * (to[0] - from[0]),
      from[1] + share * (to[1] - from[1]),
      NEAREST_M,
    ];
    return [...(from[2] >= NEAREST_M ? [from] : []), ...(share > 0 && share < 1 ? [crossing] : [])];
  });
}

/** A polygon as SVG points, about the middle of the picture. */
export function project(corners: Point[], camera: Camera, focalPx: number) {
  return inFront(corners.map((corner) => seenFrom(camera, corner)))
    .map(([x, y, z]) => `${(focalPx * x) / z},${(-focalPx * y) / z}`)
    .join(' ');
}
