import { chance, clouds, noise } from '@dev/stand-ins/imaging/maths/noise';
import { colour, fraction, mix, ramp, scale, type Vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Material } from '@dev/stand-ins/imaging/tracer/scene';

const MORTAR = colour(0xcfc6b8);
const VEIN = colour(0x9a938a);

export function plain(hex: number, { gloss = 0, glow = 0 } = {}): Material {
  return { base: colour(hex), pattern: null, gloss, glow };
}

/** Flat paint in another material's colour. */
export function paintLike({ base }: Material, lightness = 1, glow = 0): Material {
  return { base: scale(base, lightness), pattern: null, gloss: 0, glow };
}

export function patterned(hex: number, gloss: number, pattern: (base: Vec, point: Vec) => Vec) {
  const material = plain(hex, { gloss });
  material.pattern = pattern.bind(null, material.base);
  return material;
}

export function plaster(hex: number, mottle = 0.12) {
  return patterned(hex, 0, (base, { x, y, z }) =>
    scale(base, 1 + mottle * (clouds((x + z) * 2.2, y * 2.2) - 0.5)),
  );
}

export function cloth(hex: number) {
  return patterned(hex, 0, (base, { x, y, z }) =>
    scale(base, 0.93 + 0.14 * noise((x + z) * 110, (y + z) * 110)),
  );
}

export function timber(hex: number) {
  return patterned(hex, 0.3, (base, { x, y, z }) =>
    scale(base, 0.82 + 0.36 * clouds(x * 1.6, (y + z) * 26)),
  );
}

export function boards(hex: number) {
  return patterned(hex, 0.8, (base, { x, z }) => {
    const across = x / 0.19;
    const along = z / 2.1 + chance(Math.floor(across), 1);
    const board = chance(Math.floor(across), Math.floor(along));
    const grain = noise(x * 55, z * 2.2 + board * 40);
    const joint = 0.82 + 0.18 * ramp(0, 0.14, fraction(across));
    return scale(base, joint * (0.78 + 0.24 * board + 0.2 * grain));
  });
}

export function tiles(hex: number, sideM: number, otherHex = hex) {
  const other = colour(otherHex);
  return patterned(hex, 0.7, (base, { x, z }) => {
    const column = Math.floor(x / sideM);
    const row = Math.floor(z / sideM);
    const tone = 0.78 + 0.22 * chance(column, row) + 0.2 * noise(x * 7, z * 7);
    const tile = scale((column + row) % 2 === 0 ? base : other, tone);
    // Joints across the view are wider, since perspective would thin them to a broken line.
    const joint = Math.max(
      ramp(0.022, 0, x - column * sideM),
      0.5 * ramp(0.07, 0, z - row * sideM),
    );
    return mix(tile, MORTAR, 0.4 * joint);
  });
}

export function screed(hex: number) {
  return patterned(hex, 1, (base, { x, z }) => scale(base, 0.8 + 0.4 * clouds(x * 1.4, z * 1.4)));
}

export function bricks(hex: number, variety = 0.6) {
  return patterned(hex, 0, (base, { x, y, z }) => {
    const course = y / 0.078;
    const along = (x + z) / 0.23 + Math.floor(course) / 2;
    const tone = chance(Math.floor(along), Math.floor(course)) + noise(x * 30, y * 40) / 2 - 0.75;
    const isJoint = fraction(course) < 0.13 || fraction(along) < 0.045;
    return isJoint ? mix(base, MORTAR, 0.4) : scale(base, 1 + variety * tone);
  });
}

export function marble(hex: number) {
  return patterned(hex, 0.7, (base, { x, y, z }) => {
    const drift = clouds(x * 1.1 + y * 0.9, (y + z) * 1.7 - x * 0.8);
    return mix(base, VEIN, 0.35 * ramp(0.05, 0, Math.abs(drift - 0.5)) + 0.2 * drift);
  });
}
