/** A point, a direction or a colour. */
export type Vec = { x: number; y: number; z: number };

export const vec = (x: number, y: number, z: number): Vec => ({ x, y, z });
export const grey = (level: number) => vec(level, level, level);

export const scale = (a: Vec, factor: number) => vec(a.x * factor, a.y * factor, a.z * factor);
export const times = (a: Vec, b: Vec) => vec(a.x * b.x, a.y * b.y, a.z * b.z);
export const dot = (a: Vec, b: Vec) => a.x * b.x + a.y * b.y + a.z * b.z;
export const length = (a: Vec) => Math.sqrt(dot(a, a));
export const unit = (a: Vec) => scale(a, 1 / length(a));

export function add(a: Vec, b: Vec, factor = 1) {
  return vec(a.x + b.x * factor, a.y + b.y * factor, a.z + b.z * factor);
}

export function mix(a: Vec, b: Vec, share: number) {
  return vec(a.x + (b.x - a.x) * share, a.y + (b.y - a.y) * share, a.z + (b.z - a.z) * share);
}

export function brightness({ x, y, z }: Vec) {
  return 0.3 * x + 0.59 * y + 0.11 * z;
}

/** 0xRRGGBB as linear light. */
export function colour(hex: number) {
  const channel = (shift: number) => (((hex >> shift) & 255) / 255) ** 2;
  return vec(channel(16), channel(8), channel(0));
}

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(from: number, to: number, value: number) {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

export const fraction = (value: number) => value - Math.floor(value);
