import {
  add,
  brightness,
  dot,
  fraction,
  length,
  ramp,
  scale,
  times,
  unit,
  type Vec,
  vec,
} from '@dev/stand-ins/imaging/maths/vector';
import { hitRoom, sunThrough } from '@dev/stand-ins/imaging/tracer/room-shell';
import type { Hit, Light, Scene } from '@dev/stand-ins/imaging/tracer/scene';
import { firstShape, type ShapeTree } from '@dev/stand-ins/imaging/tracer/shape-tree';
import { normalAt } from '@dev/stand-ins/imaging/tracer/shapes';

const BOUNCE_RAYS = 4;
/** A ray starts this far off its surface, or it would meet that surface again. */
const LIFT_M = 0.004;

export type Stage = Scene & { tree: ShapeTree };

export function trace({ room, tree }: Stage, origin: Vec, direction: Vec): Hit {
  const wall = hitRoom(room, origin, direction);
  const found = firstShape(tree, origin, direction, wall.distance);
  if (!found) return wall;

  const { shape, distance } = found;
  const point = add(origin, direction, distance);
  return { distance, point, normal: normalAt(shape, point), material: shape.material };
}

/** The nth of a series of points that fill a unit cube about the origin evenly. */
function scatter(n: number) {
  return vec(fraction(n * 0.8192) - 0.5, fraction(n * 0.671) - 0.5, fraction(n * 0.5497) - 0.5);
}

/** The same on the surface of a ball. */
function scatterOnBall(n: number, count: number) {
  const y = 1 - (2 * n + 1) / count;
  const radius = Math.sqrt(1 - y * y);
  return vec(Math.cos(n * 2.39996 + 1) * radius, y, Math.sin(n * 2.39996 + 1) * radius);
}

function strengthAt({ centre, size, facing }: Light, { point, normal }: Hit) {
  const x = centre.x - point.x;
  const y = centre.y - point.y;
  const z = centre.z - point.z;
  const squared = x * x + y * y + z * z;
  const distance = Math.sqrt(squared);

  // A large light reaches a little way round a surface that is edge on to its centre.
  const received = (x * normal.x + y * normal.y + z * normal.z) / distance + 0.15;
  const sent = facing ? -(x * facing.x + y * facing.y + z * facing.z) / distance : 1;
  return received > 0 && sent > 0 ? (received * sent) / (squared + size.y * 0.7) : 0;
}

/** The light on a surface from lamps and sky, if nothing cast a shadow. */
export function openLight({ lights, daylight }: Stage, hit: Hit) {
  let { x, y, z } = daylight.ambient;
  for (const light of lights) {
    const strength = strengthAt(light, hit);
    x += light.power.x * strength;
    y += light.power.y * strength;
    z += light.power.z * strength;
  }
  return vec(x, y, z);
}

/** How much of the sun's strength would fall on a surface in an unfurnished room. */
function openSun({ room, daylight }: Stage, { point, normal }: Hit) {
  const slant = dot(normal, daylight.towardsSun);
  return slant > 0 ? slant * sunThrough(room, point, daylight.towardsSun) : 0;
}

export function sunShare(stage: Stage, hit: Hit) {
  const share = openSun(stage, hit);
  if (share === 0) return 0;
  const origin = add(hit.point, hit.normal, LIFT_M);
  return firstShape(stage.tree, origin, stage.daylight.towardsSun, Infinity) ? 0 : share;
}

function roughRadiance(stage: Stage, hit: Hit) {
  const light = add(openLight(stage, hit), stage.daylight.sun, 0.35 * openSun(stage, hit));
  return times(hit.material.base, light);
}

/**
 * The light on a surface with soft shadows and one bounce, but no direct sun. It takes a few rays
 * of a larger even set: neighbours with the other `turn`s of `turns` take the rest.
 */
export function gatherLight(stage: Stage, hit: Hit, turn: number, turns: number) {
  const origin = add(hit.point, hit.normal, LIFT_M);
  let total = scale(stage.daylight.ambient, 0.1);

  for (const light of stage.lights) {
    const strength = strengthAt(light, hit);
    if (strength === 0) continue;
    const path = add(add(light.centre, times(light.size, scatter(turn))), origin, -1);
    const blocker = firstShape(stage.tree, origin, unit(path), length(path));
    if (!blocker || blocker.shape.material.glow > 0) total = add(total, light.power, strength);
  }

  for (let ray = 0; ray < BOUNCE_RAYS; ray += 1) {
    const spread = scatterOnBall(ray * turns + turn, BOUNCE_RAYS * turns);
    const next = trace(stage, origin, unit(add(hit.normal, spread, 0.99)));
    // A surface that is close by lies in the same corner, and so in much the same shade.
    const openness = 0.15 + 0.85 * ramp(0, 1, next.distance);
    total = add(total, roughRadiance(stage, next), openness / BOUNCE_RAYS);
  }
  return total;
}

/** What a satin surface mirrors, which is most at a grazing angle. */
export function gatherSheen(stage: Stage, hit: Hit, sight: Vec, turn: number) {
  const { gloss } = hit.material;
  if (gloss === 0) return 0;

  const facing = -dot(sight, hit.normal);
  const mirrored = unit(add(add(sight, hit.normal, 2 * facing), scatter(turn), 0.1));
  const next = trace(stage, add(hit.point, hit.normal, LIFT_M), mirrored);
  const seen = next.material === stage.room.view ? stage.daylight.sky : roughRadiance(stage, next);
  return brightness(seen) * gloss * (0.04 + 0.6 * (1 - facing) ** 4);
}
