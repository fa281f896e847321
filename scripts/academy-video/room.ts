/** Metres: x to the right, y up, z towards the far wall. */
export type Point = [x: number, y: number, z: number];
type Face = { corners: Point[]; fill: string };
type Span = [from: number, to: number];

const [LEFT, RIGHT, CEILING, FAR, NEAR] = [-2.1, 2.1, 2.6, 5, -3];

function face(fill: string, [a, b]: Span, [c, d]: Span, at: (u: number, v: number) => Point): Face {
  return { fill, corners: [at(a, c), at(b, c), at(b, d), at(a, d)] };
}

const facing = (z: number, xs: Span, ys: Span, fill: string) =>
  face(fill, xs, ys, (x, y) => [x, y, z]);
const level = (y: number, xs: Span, zs: Span, fill: string) =>
  face(fill, xs, zs, (x, z) => [x, y, z]);
const side = (x: number, ys: Span, zs: Span, fill: string) =>
  face(fill, ys, zs, (y, z) => [x, y, z]);

function block(xs: Span, ys: Span, zs: Span, [shaded, lit]: [string, string]) {
  return [
    ...xs.map((x) => side(x, ys, zs, shaded)),
    facing(zs[0], xs, ys, shaded),
    level(ys[1], xs, zs, lit),
  ];
}

const SOFA: [string, string] = ['#6F7F66', '#8FA085'];
const OAK: [string, string] = ['#8A6240', '#B58A5E'];

/** From back to front, for a camera anywhere in the near half of the room. */
export const ROOM: Face[] = [
  level(CEILING, [LEFT, RIGHT], [NEAR, FAR], '#F7F4EE'),
  ...Array.from({ length: 14 }, (_, board) =>
    level(
      0,
      [LEFT + board * 0.3, LEFT + (board + 1) * 0.3],
      [NEAR, FAR],
      board % 2 ? '#CDAE85' : '#D3B68F',
    ),
  ),
  side(LEFT, [0, CEILING], [NEAR, FAR], '#DDD5C7'),
  side(RIGHT, [0, CEILING], [NEAR, FAR], '#E6DFD2'),
  facing(FAR, [LEFT, RIGHT], [0, CEILING], '#EFE9DE'),
  ...[3.5, 4.1].map((z) => side(LEFT, [0.7, 2.25], [z, z + 0.55], '#D8EAF3')),
  facing(FAR, [1.05, 1.9], [0, 2.1], '#F7F4EE'),
  facing(FAR, [1.12, 1.83], [0, 2.03], '#B58A5E'),
  facing(FAR, [-1.2, 0], [1.2, 2.05], '#FBFAF7'),
  facing(FAR, [-1.08, -0.12], [1.32, 1.93], '#B9714A'),
  level(0, [-1.75, 0.55], [3.2, 4.5], '#E9E2D3'),
  ...block([-1.6, 0.4], [0, 0.82], [4.75, 4.95], SOFA),
  ...block([-1.6, -1.42], [0, 0.6], [4.15, 4.75], SOFA),
  ...block([-1.42, -0.6], [0, 0.42], [4.15, 4.75], SOFA),
  ...block([-0.6, 0.22], [0, 0.42], [4.15, 4.75], SOFA),
  ...block([0.22, 0.4], [0, 0.6], [4.15, 4.75], SOFA),
  ...block([-1.05, -0.15], [0, 0.28], [3.45, 3.85], OAK),
];
