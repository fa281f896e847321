import { legs } from '@dev/stand-ins/imaging/interior/furniture/seating';
import { paintLike } from '@dev/stand-ins/imaging/interior/materials';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';
import type { Material } from '@dev/stand-ins/imaging/tracer/scene';

export const WORKTOP_M = 0.92;
export const SIDEBOARD_TOP_M = 0.56;

type Piece = (spot: Spot) => void;

/** Shelves at the given heights, dressed with a choice of `pieces`. */
export function shelves(spot: Spot, width: number, heights: number[], pieces: Piece[]) {
  for (const y of heights) {
    spot.box(spot.scheme.wood, [width, 0.035, 0.28], [0, y - 0.035, 0]);
    for (const x of spaced(Math.floor(width / 0.38), 0.38))
      spot.dice.oneOf(pieces)(spot.at([x + spot.dice.between(-0.03, 0.03), y, 0]));
  }
}

export function bookcase(spot: Spot, width: number, pieces: Piece[]) {
  shelves(spot, width, [0.3, 0.72, 1.14, 1.56, 1.98], pieces);
  for (const x of spaced(2, width))
    for (const z of spaced(2, 0.26)) spot.box(spot.scheme.metal, [0.02, 2.3, 0.02], [x, 0, z]);
}

function doors(spot: Spot, finish: Material, count: number, size: [number, number, number]) {
  const [width, height, depth] = size;
  for (const x of spaced(count, width)) {
    spot.box(finish, [width - 0.008, height, depth], [x, 0, 0], { round: 0.008 });
    spot.box(spot.scheme.metal, [0.14, 0.014, 0.04], [x, Math.min(1, height - 0.1), depth / 2]);
  }
}

export function sideboard(spot: Spot, doorCount: number) {
  legs(spot, doorCount * 0.5 - 0.12, 0.28, 0.22, 0.016);
  doors(spot.at([0, 0.2, 0]), spot.scheme.wood, doorCount, [0.5, SIDEBOARD_TOP_M - 0.2, 0.4]);
}

export function cabinets(spot: Spot, count: number, height: number) {
  spot.box(spot.scheme.wood, [count * 0.6, 0.1, 0.48]);
  doors(spot.at([0, 0.1, 0]), paintLike(spot.scheme.main), count, [0.6, height - 0.1, 0.6]);
}

/** An island or a shop's counter, with a reeded front. */
export function counter(spot: Spot, width: number, finish = paintLike(spot.scheme.main)) {
  spot.box(finish, [width - 0.1, WORKTOP_M - 0.05, 0.66]);
  for (const x of spaced(Math.floor((width - 0.1) / 0.07), 0.07))
    spot.cone(finish, [0.032, 0.032, WORKTOP_M - 0.05], [x, 0, 0.33]);
  spot.box(spot.scheme.stone, [width, 0.05, 0.9], [0, WORKTOP_M - 0.05, 0.06]);
  for (const x of spaced(2, width - 0.05))
    spot.box(spot.scheme.stone, [0.05, WORKTOP_M - 0.05, 0.9], [x, 0, 0.06]);
}
