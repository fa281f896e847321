import { view } from '@dev/stand-ins/imaging/interior/daylight';
import { paintLike, plain } from '@dev/stand-ins/imaging/interior/materials';
import { CEILING_M, type RoomPlan, WINDOW_WALL_X } from '@dev/stand-ins/imaging/interior/room-plan';
import type { Scheme } from '@dev/stand-ins/imaging/interior/schemes';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';
import { brightness } from '@dev/stand-ins/imaging/maths/vector';
import type { Opening, Room } from '@dev/stand-ins/imaging/tracer/scene';

const FAR_WALL_X = 3.6;
const WIDTH_M = FAR_WALL_X - WINDOW_WALL_X;
const MIDDLE_X = WINDOW_WALL_X + WIDTH_M / 2;
const SIDE_WINDOWS = [1.3, 3.05];

function opening({ features }: Scheme, wall: Opening['wall'], centre: number): Opening {
  const isSteel = features.includes('steelWindows');
  return {
    wall,
    centre,
    width: 1.25,
    sill: 0.35,
    top: 2.72,
    isArched: features.includes('arches'),
    columns: isSteel ? 3 : 2,
    rows: isSteel ? 5 : 3,
  };
}

function panelling(room: Spot) {
  const moulding = paintLike(room.scheme.backWall, 1.08);
  for (const y of [0.92, 2.62]) room.box(moulding, [WIDTH_M, 0.07, 0.05], [MIDDLE_X, y, 0]);
  for (const x of spaced(10, 0.7)) room.box(moulding, [0.07, 2.62, 0.044], [MIDDLE_X + x, 0, 0]);
}

function curtain(spot: Spot) {
  for (const z of spaced(5, 0.075)) {
    const x = spot.dice.between(-0.015, 0.015);
    spot.cone(spot.scheme.linen, [0.046, 0.036, 2.84], [x, 0.02, z]);
  }
}

/** Builds what is fixed to the room, and returns its shell. */
export function buildShell(room: Spot, { backWindows = [], hasPlainWall }: RoomPlan): Room {
  const { scheme } = room;
  const { wall, backWall, floor, frame, wood, metal, hour, features } = scheme;

  const skirting = paintLike(wall, 1.1);
  room.box(skirting, [WIDTH_M, 0.12, 0.056], [MIDDLE_X, 0, 0]);
  room.box(skirting, [0.04, 0.12, 6], [WINDOW_WALL_X, 0, 3]);
  if (features.includes('beams')) {
    for (const x of spaced(6, 1.05))
      room.box(wood, [0.13, 0.16, 6], [MIDDLE_X + x, CEILING_M - 0.16, 3]);
  }
  if (!features.includes('arches') && !features.includes('steelWindows')) {
    room.rod(metal, 0.011, [WINDOW_WALL_X + 0.1, 2.87, 0.2], [WINDOW_WALL_X + 0.1, 2.87, 4.2]);
    for (const z of [0.45, 2.17, 3.95]) curtain(room.at([WINDOW_WALL_X + 0.1, 0, z]));
  }
  if (!hasPlainWall && backWindows.length === 0) {
    if (features.includes('slats'))
      for (const x of spaced(38, 0.085)) room.box(wood, [0.05, CEILING_M, 0.05], [x - 0.1, 0, 0]);
    else if (features.includes('panelling')) panelling(room);
  }

  return {
    left: WINDOW_WALL_X,
    right: FAR_WALL_X,
    height: CEILING_M,
    depth: 6,
    openings: [
      ...SIDE_WINDOWS.map((centre) => opening(scheme, 'side', centre)),
      ...backWindows.map((centre) => opening(scheme, 'back', centre)),
    ],
    floor,
    wall,
    backWall,
    frame,
    ceiling: plain(0xf2f0eb, { glow: 0.25 * brightness(hour.ambient) }),
    reveal: paintLike(wall, 1, 0.4 * brightness(hour.sky)),
    view: view(hour, features.includes('sea')),
  };
}
