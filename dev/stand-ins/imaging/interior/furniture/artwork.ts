import { patterned } from '@dev/stand-ins/imaging/interior/materials';
import type { Spot } from '@dev/stand-ins/imaging/interior/spot';
import { noise } from '@dev/stand-ins/imaging/maths/noise';
import { colour, scale } from '@dev/stand-ins/imaging/maths/vector';

const PALETTES = [
  [0xb85c38, 0xdcae6c, 0x2f3d45],
  [0x35566e, 0xd9b98c, 0xb5623f],
  [0xcf9440, 0x8a9678, 0x3a4238],
].map((palette) => palette.map(colour));

const BARE = -1;

/** Each gives the paint at a point of a canvas that runs from -1 to 1 across. */
const MOTIFS = {
  hills(x: number, y: number) {
    if (y < -0.55 + 0.2 * Math.sin(x * 2.2 + 2)) return 2;
    if (y < -0.12 + 0.22 * Math.sin(x * 1.9 - 0.8)) return 1;
    return Math.hypot(x + 0.28, y - 0.3) < 0.27 ? 0 : BARE;
  },
  arches(x: number, y: number) {
    const ring = Math.hypot(x, Math.max(0, y - 0.1)) / 0.19 - 1;
    return y > -0.85 && ring % 1 < 0.85 ? Math.floor(ring) : BARE;
  },
  stones(x: number, y: number) {
    if (Math.hypot(x / 0.68, (y + 0.55) / 0.33) < 1) return 2;
    if (Math.hypot((x - 0.1) / 0.5, (y - 0.06) / 0.29) < 1) return 1;
    return Math.hypot(x + 0.06, y - 0.6) < 0.26 ? 0 : BARE;
  },
  fields(x: number, y: number) {
    const fray = 0.05 * noise(x * 9, y * 9);
    if (Math.abs(x) + fray > 0.8 || Math.abs(y + 0.2) < 0.02 + fray) return 1;
    return y > -0.2 ? 0 : 2;
  },
};

const MOTIF_NAMES = Object.keys(MOTIFS) as (keyof typeof MOTIFS)[];

/** A framed abstract on the back wall. `room` is the room's own spot; x and y are its middle. */
export function artwork(
  room: Spot,
  [x, y]: [number, number],
  [width, height]: [number, number],
  motifName = room.dice.oneOf(MOTIF_NAMES),
) {
  const palette = room.dice.oneOf(PALETTES);
  const motif = MOTIFS[motifName];
  const unitM = Math.min(width, height * 0.85) / 2;

  const canvas = patterned(0xefe8da, 0, (paper, point) => {
    const across = point.x - x;
    const up = point.y - y;
    const isMargin = Math.abs(across) > width / 2 - 0.06 || Math.abs(up) > height / 2 - 0.06;
    const pigment = isMargin ? undefined : palette[motif(across / unitM, up / unitM)];
    return pigment ? scale(pigment, 0.88 + 0.24 * noise(across * 40, up * 14)) : paper;
  });
  room.box(room.scheme.wood, [width + 0.04, height + 0.04, 0.06], [x, y - height / 2 - 0.02, 0.04]);
  room.box(canvas, [width, height, 0.01], [x, y - height / 2, 0.068]);
}
