import { bookStack, bowl, vase } from '@dev/stand-ins/imaging/interior/furniture/objects';
import { branches } from '@dev/stand-ins/imaging/interior/furniture/plants';
import { legs } from '@dev/stand-ins/imaging/interior/furniture/seating';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';

export const TABLE_TOP_M = 0.75;

export function table(spot: Spot, width: number, depth: number) {
  legs(spot, width - 0.4, depth - 0.24, TABLE_TOP_M - 0.03, 0.032);
  spot.box(spot.scheme.wood, [width, 0.045, depth], [0, TABLE_TOP_M - 0.045, 0], { round: 0.02 });
}

export function pedestalTable(spot: Spot, radius: number, height: number) {
  const { metal, stone } = spot.scheme;
  spot.cone(metal, [radius * 0.6, 0.02, 0.04]);
  spot.cone(metal, [0.018, 0.018, height - 0.02]);
  spot.cone(stone, [radius, radius, 0.025], [0, height - 0.025, 0]);
}

export function coffeeTable(spot: Spot) {
  const { wood, stone } = spot.scheme;
  for (const x of spaced(2, 0.44)) spot.cone(wood, [0.13, 0.13, 0.3], [x, 0, 0]);
  spot.cone(stone, [0.52, 0.53, 0.045], [0, 0.3, 0]);
  bookStack(spot.at([-0.18, 0.345, 0.14], 20));
  bowl(spot.at([0.24, 0.345, 0.18]), 0.12);
  vase(spot.at([0.08, 0.345, -0.18]), 0.2);
  branches(spot.at([0.08, 0.5, -0.18]), 0.3);
}
