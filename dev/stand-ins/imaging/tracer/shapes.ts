import { add, dot, scale, unit, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Shape } from '@dev/stand-ins/imaging/tracer/scene';

const MARCH_STEPS = 20;
const TOUCH_M = 0.0008;

function toLocal({ right, up, front }: Shape, direction: Vec) {
  return vec(dot(direction, right), dot(direction, up), dot(direction, front));
}

function hitBox({ half, round }: Shape, from: Vec, along: Vec) {
  const reachX = half.x / Math.abs(along.x);
  const reachY = half.y / Math.abs(along.y);
  const reachZ = half.z / Math.abs(along.z);
  const midX = -from.x / along.x;
  const midY = -from.y / along.y;
  const midZ = -from.z / along.z;
  const exit = Math.min(midX + reachX, midY + reachY, midZ + reachZ);
  let distance = Math.max(0, midX - reachX, midY - reachY, midZ - reachZ);

  // From the plain box, step on until the rounded one is touched.
  for (let step = 0; step < MARCH_STEPS && distance <= exit; step += 1) {
    const x = Math.max(0, Math.abs(from.x + along.x * distance) - half.x + round);
    const y = Math.max(0, Math.abs(from.y + along.y * distance) - half.y + round);
    const z = Math.max(0, Math.abs(from.z + along.z * distance) - half.z + round);
    const gap = Math.sqrt(x * x + y * y + z * z) - round;
    if (gap < TOUCH_M) return distance;
    distance += gap;
  }
  return Infinity;
}

/** The smaller root of a·t² + 2b·t + c, or NaN. */
function nearRoot(a: number, b: number, c: number) {
  return (-b - Math.sqrt(b * b - a * c)) / a;
}

function hitBall({ half }: Shape, from: Vec, along: Vec) {
  const start = vec(from.x / half.x, from.y / half.y, from.z / half.z);
  const step = vec(along.x / half.x, along.y / half.y, along.z / half.z);
  const distance = nearRoot(dot(step, step), dot(start, step), dot(start, start) - 1);
  return distance > 0 ? distance : Infinity;
}

function radiusAt({ half, flare }: Shape, y: number) {
  return half.x - Math.abs(flare) * half.y + flare * y;
}

function hitCone(shape: Shape, from: Vec, along: Vec) {
  const capY = -Math.sign(along.y) * shape.half.y;
  const toCap = (capY - from.y) / along.y;
  const offAxis = (from.x + along.x * toCap) ** 2 + (from.z + along.z * toCap) ** 2;
  if (toCap > 0 && offAxis <= radiusAt(shape, capY) ** 2) return toCap;

  const radius = radiusAt(shape, from.y);
  const growth = shape.flare * along.y;
  const toSide = nearRoot(
    along.x * along.x + along.z * along.z - growth * growth,
    from.x * along.x + from.z * along.z - radius * growth,
    from.x * from.x + from.z * from.z - radius * radius,
  );
  return toSide > 0 && Math.abs(from.y + along.y * toSide) <= shape.half.y ? toSide : Infinity;
}

/** How far a ray travels before it meets the shape, or Infinity. */
export function distanceTo(shape: Shape, origin: Vec, direction: Vec) {
  const from = toLocal(shape, add(origin, shape.centre, -1));
  const along = toLocal(shape, direction);
  if (shape.kind === 'box') return hitBox(shape, from, along);
  return shape.kind === 'ball' ? hitBall(shape, from, along) : hitCone(shape, from, along);
}

function beyond(value: number, limit: number) {
  return Math.sign(value) * Math.max(1e-9, Math.abs(value) - limit);
}

function localNormal(shape: Shape, { x, y, z }: Vec) {
  const { kind, half, round, flare } = shape;
  if (kind === 'ball') return vec(x / half.x ** 2, y / half.y ** 2, z / half.z ** 2);
  if (kind === 'box')
    return vec(beyond(x, half.x - round), beyond(y, half.y - round), beyond(z, half.z - round));
  return Math.abs(y) > half.y - TOUCH_M ? vec(0, y, 0) : vec(x, -flare * radiusAt(shape, y), z);
}

export function normalAt(shape: Shape, point: Vec) {
  const { x, y, z } = localNormal(shape, toLocal(shape, add(point, shape.centre, -1)));
  return unit(add(add(scale(shape.right, x), shape.up, y), shape.front, z));
}
