import type { Scheme } from '@dev/stand-ins/imaging/interior/schemes';
import type { Dice } from '@dev/stand-ins/imaging/maths/noise';
import { add, grey, length, mix, scale, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Light, Material, Shape } from '@dev/stand-ins/imaging/tracer/scene';

const LAMPLIGHT = vec(1, 0.62, 0.3);
const RADIANS = Math.PI / 180;

type Triple = [number, number, number];
/** In degrees: `turn` is about the upright, and `tilt` then leans the top backwards. */
type Pose = { turn?: number; tilt?: number; round?: number };
type Site = { scheme: Scheme; dice: Dice; shapes: Shape[]; lights: Light[] };

/** A place in the room to build at, in metres, with x to the right, y up and z to the front. */
export type Spot = Pick<Site, 'scheme' | 'dice'> & {
  at(offset: Triple, turn?: number): Spot;
  /** `foot` is the middle of the underside, as for a cone. */
  box(material: Material, size: Triple, foot?: Triple, pose?: Pose): void;
  cone(
    material: Material,
    size: [bottom: number, top: number, height: number],
    foot?: Triple,
  ): void;
  ball(material: Material, radii: Triple, centre: Triple, pose?: Pose): void;
  rod(material: Material, radius: number, from: Triple, to: Triple): void;
  bulb(centre: Triple, strength: number): void;
};

function axes(turn: number, tilt: number) {
  const ahead = vec(Math.sin(turn * RADIANS), 0, Math.cos(turn * RADIANS));
  const [sin, cos] = [Math.sin(tilt * RADIANS), Math.cos(tilt * RADIANS)];
  return {
    right: vec(ahead.z, 0, -ahead.x),
    up: add(vec(0, cos, 0), ahead, -sin),
    front: add(vec(0, sin, 0), ahead, cos),
  };
}

export function createSpot(site: Site, origin = grey(0), heading = 0): Spot {
  const { scheme, dice, shapes, lights } = site;
  const own = axes(heading, 0);
  const place = ({ x, y, z }: Vec) => add(add(add(origin, own.right, x), own.up, y), own.front, z);

  function put(
    kind: Shape['kind'],
    material: Material,
    half: Vec,
    middle: Vec,
    { turn = 0, tilt = 0, round = 0.004, flare = 0 }: Pose & { flare?: number } = {},
  ) {
    const { right, up, front } = axes(heading + turn, tilt);
    const centre = place(middle);
    const radius = Math.min(round, half.x, half.y, half.z);
    shapes.push({ kind, material, centre, right, up, front, half, round: radius, flare });
  }

  return {
    scheme,
    dice,
    at: (offset, turn = 0) => createSpot(site, place(vec(...offset)), heading + turn),
    box: (material, size, [x, y, z] = [0, 0, 0], pose) =>
      put('box', material, scale(vec(...size), 0.5), vec(x, y + size[1] / 2, z), pose),
    ball: (material, radii, centre, pose) =>
      put('ball', material, vec(...radii), vec(...centre), pose),
    cone(material, [bottom, top, height], [x, y, z] = [0, 0, 0]) {
      const widest = Math.max(bottom, top);
      const flare = (top - bottom) / height;
      put('cone', material, vec(widest, height / 2, widest), vec(x, y + height / 2, z), { flare });
    },
    rod(material, radius, from, to) {
      const span = add(vec(...to), vec(...from), -1);
      const half = vec(radius, length(span) / 2, radius);
      put('cone', material, half, mix(vec(...from), vec(...to), 0.5), {
        turn: Math.atan2(span.x, span.z) / RADIANS,
        tilt: -Math.acos(span.y / length(span)) / RADIANS,
      });
    },
    bulb(centre, strength) {
      const power = scale(LAMPLIGHT, strength * scheme.hour.lamps);
      if (power.x > 0)
        lights.push({ centre: place(vec(...centre)), size: grey(0.22), power, facing: null });
    },
  };
}

/** `count` positions, `pitch` apart and centred on zero. */
export function spaced(count: number, pitch: number) {
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * pitch);
}
