import { noise } from '@dev/stand-ins/imaging/maths/noise';
import { brightness, grey, mix, ramp, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import {
  colourAt,
  exposureGamma,
  meanBrightness,
  paint,
  type Picture,
  toPicture,
  toSharp,
} from '@dev/stand-ins/imaging/picture';

/** Light changes slowly over a picture, so it is painted this small and enlarged. */
const LIGHT_SIDE_PX = 160;
const BRIGHTEST_LIGHT = 1.6;

type Grade = {
  /** The mean brightness that the photo is brought to. */
  key: number;
  contrast: number;
  /** How much of the photo's own colour stays. */
  saturation: number;
  /** What black, middle grey and white become. */
  tones: [Vec, Vec, Vec];
  /** `u` runs from 0 on the photo's brighter side to 1 on the other, and `v` from top to bottom. */
  light: (u: number, v: number) => Vec;
};

function pool(u: number, v: number, width: number) {
  return Math.exp(-(u * u + v * v * 0.6) / (width * width));
}

function sunbeams(u: number, v: number) {
  const angle = Math.atan2(v + 0.15, u + 0.35);
  return ramp(0.35, 0.75, noise(angle * 13, 4)) * ramp(0.15, 0.4, angle) * ramp(1.25, 0.1, u);
}

export const GRADES = {
  scandinavian: {
    key: 0.66,
    contrast: 0.2,
    saturation: 0.62,
    tones: [vec(0.1, 0.115, 0.13), vec(0.5, 0.515, 0.525), vec(0.98, 0.99, 1)],
    light: (u) => grey(1.06 - 0.07 * u),
  },
  japandi: {
    key: 0.55,
    contrast: 0.12,
    saturation: 0.55,
    tones: [vec(0.12, 0.1, 0.08), vec(0.56, 0.49, 0.39), vec(0.96, 0.92, 0.84)],
    light: (u, v) => grey(0.9 + 0.16 * pool(u - 0.35, v - 0.45, 0.6)),
  },
  mediterranean: {
    key: 0.6,
    contrast: 0.4,
    saturation: 1.15,
    tones: [vec(0.05, 0.13, 0.22), vec(0.61, 0.48, 0.39), vec(1, 0.98, 0.93)],
    light: (u, v) => mix(grey(0.99), vec(1.12, 1.09, 1.03), sunbeams(u, v)),
  },
  industrial: {
    key: 0.46,
    contrast: 0.6,
    saturation: 0.45,
    tones: [vec(0.04, 0.05, 0.06), vec(0.46, 0.49, 0.51), vec(0.95, 0.94, 0.91)],
    light: (u, v) => grey(0.72 + 0.36 * pool(u - 0.45, v - 0.5, 0.6)),
  },
  golden_hour: {
    key: 0.5,
    contrast: 0.35,
    saturation: 0.8,
    tones: [vec(0.12, 0.07, 0.08), vec(0.6, 0.47, 0.35), vec(0.93, 0.85, 0.74)],
    light: (u, v) =>
      mix(
        vec(0.92, 0.9, 0.95),
        vec(1.34, 1.22, 1.02),
        0.55 * pool(u, v - 0.3, 0.7) + 0.5 * sunbeams(u, v),
      ),
  },
  evening: {
    key: 0.46,
    contrast: 0.3,
    saturation: 0.7,
    tones: [vec(0.04, 0.05, 0.1), grey(0.5), vec(0.92, 0.9, 0.9)],
    light: (u, v) =>
      mix(
        vec(0.36, 0.45, 0.64),
        vec(1.42, 1.06, 0.68),
        0.95 * pool(u - 0.72, v - 0.48, 0.27) + 0.55 * pool(u - 0.36, v - 0.62, 0.22),
      ),
  },
} satisfies Record<string, Grade>;

function paintLight(photo: Picture, { light }: Grade) {
  const isLitFromLeft = meanBrightness(photo, 0, 0.5) >= meanBrightness(photo, 0.5, 1);
  const small = paint({ width: LIGHT_SIDE_PX, height: LIGHT_SIDE_PX }, (x, y) => {
    const u = x / LIGHT_SIDE_PX;
    return mix(grey(0), light(isLitFromLeft ? u : 1 - u, y / LIGHT_SIDE_PX), 1 / BRIGHTEST_LIGHT);
  });
  return toPicture(toSharp(small).resize(photo.width, photo.height, { fit: 'fill' }));
}

/** What each of the photo's 256 levels of grey becomes. */
function toneCurve(photo: Picture, { key, contrast, tones: [black, middle, white] }: Grade) {
  const gamma = exposureGamma(photo, key);
  return Array.from({ length: 256 }, (_, step) => {
    const exposed = (step / 255) ** gamma;
    const level = exposed + contrast * (ramp(0, 1, exposed) - exposed);
    return level < 0.5 ? mix(black, middle, level * 2) : mix(middle, white, level * 2 - 1);
  });
}

/** Gives a photo another palette and another light. Nothing in it moves. */
export async function regrade(photo: Picture, grade: Grade) {
  const curve = toneCurve(photo, grade);
  const lights = await paintLight(photo, grade);
  const { saturation } = grade;

  return paint(photo, (x, y) => {
    const own = colourAt(photo, x, y);
    const level = brightness(own);
    const tone = curve[Math.round(level * 255)] ?? own;
    const light = colourAt(lights, x, y);
    return vec(
      (tone.x + (own.x - level) * saturation) * light.x * BRIGHTEST_LIGHT,
      (tone.y + (own.y - level) * saturation) * light.y * BRIGHTEST_LIGHT,
      (tone.z + (own.z - level) * saturation) * light.z * BRIGHTEST_LIGHT,
    );
  });
}
