import { patterned } from '@dev/stand-ins/imaging/interior/materials';
import { clouds, noise } from '@dev/stand-ins/imaging/maths/noise';
import { colour, grey, mix, ramp, unit, vec } from '@dev/stand-ins/imaging/maths/vector';
import type { Daylight } from '@dev/stand-ins/imaging/tracer/scene';

/** The light of an hour, and the colours that it gives to the view. */
export type Hour = Daylight & Record<'zenith' | 'horizon' | 'trees' | 'sea' | 'glare', number>;

export const MORNING: Hour = {
  towardsSun: unit(vec(-1, 0.6, 0.5)),
  sun: vec(2.9, 2.55, 2),
  sky: vec(1.3, 1.33, 1.38),
  ambient: vec(0.41, 0.39, 0.365),
  lamps: 0,
  zenith: 0xbcd8f5,
  horizon: 0xf6f8f6,
  trees: 0x5d7549,
  sea: 0x487890,
  glare: 2.2,
};

export const SUNSET: Hour = {
  towardsSun: unit(vec(-1, 0.24, 0.62)),
  sun: vec(4.6, 2.3, 0.75),
  sky: vec(1.2, 0.9, 0.62),
  ambient: vec(0.34, 0.28, 0.25),
  lamps: 0,
  zenith: 0xf0cfa6,
  horizon: 0xffc27a,
  trees: 0x8a7038,
  sea: 0xb08a68,
  glare: 2.2,
};

export const DUSK: Hour = {
  towardsSun: unit(vec(-1, -5, 0.1)),
  sun: grey(0),
  sky: vec(0.1, 0.17, 0.4),
  ambient: vec(0.075, 0.066, 0.075),
  lamps: 1,
  zenith: 0x24396e,
  horizon: 0x8c86b0,
  trees: 0x121c30,
  sea: 0x22345c,
  glare: 0.7,
};

/** What the windows look out on. */
export function view(hour: Hour, isBySea: boolean) {
  const zenith = colour(hour.zenith);
  const land = colour(isBySea ? hour.sea : hour.trees);

  const material = patterned(hour.horizon, 0, (horizon, { x, y, z }) => {
    const sky = mix(horizon, zenith, ramp(1, 6, y));
    const along = x - z;
    if (isBySea) return y > 1.2 ? sky : mix(land, horizon, 0.14 * noise(along * 1.5, y * 22));

    const leaves = clouds(along * 3, y * 3);
    const canopy = ramp(0.3, -0.6, y + 1 - 4 * noise(along * 0.45, 0) - 3 * leaves);
    return mix(sky, mix(land, horizon, 0.25 * ramp(0.3, 0.9, leaves)), canopy);
  });
  material.glow = hour.glare;
  return material;
}
