import { artwork } from '@dev/stand-ins/imaging/interior/furniture/artwork';
import { lantern } from '@dev/stand-ins/imaging/interior/furniture/lamps';
import { bowl, pottery, vase } from '@dev/stand-ins/imaging/interior/furniture/objects';
import { branches, pottedTree } from '@dev/stand-ins/imaging/interior/furniture/plants';
import { bench, chair } from '@dev/stand-ins/imaging/interior/furniture/seating';
import { counter, shelves, WORKTOP_M } from '@dev/stand-ins/imaging/interior/furniture/storage';
import { pedestalTable, TABLE_TOP_M } from '@dev/stand-ins/imaging/interior/furniture/tables';
import { plain, plaster } from '@dev/stand-ins/imaging/interior/materials';
import { CEILING_M, type RoomPlan } from '@dev/stand-ins/imaging/interior/room-plan';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';

const CRUSTS = [0xb9793c, 0x96592c, 0xd09c58].map((hex) => plaster(hex, 0.5));
const PLINTH = plain(0xf0eee9);

function loaves(spot: Spot) {
  const crust = spot.dice.oneOf(CRUSTS);
  for (const x of spaced(2, 0.18)) spot.ball(crust, [0.088, 0.07, 0.12], [x, 0.05, 0.02]);
}

function baguettes(spot: Spot) {
  spot.cone(spot.scheme.rug, [0.09, 0.11, 0.15]);
  for (const x of spaced(3, 0.06))
    spot.ball(spot.dice.oneOf(CRUSTS), [0.03, 0.19, 0.03], [x, 0.19, 0], {
      turn: 90,
      tilt: -x * 150,
    });
}

export const CAFE: RoomPlan = {
  words: /\b(caf[eé]|bakery|restaurant|bar\b|shop|bistro|counter\b)/,
  hasPlainWall: true,
  furnish(room) {
    shelves(room.at([0.4, 0, 0.15]), 3.5, [1.2, 1.66, 2.12], [loaves, loaves, baguettes, pottery]);

    const bar = room.at([0.6, 0, 1.35]);
    counter(bar, 3);
    for (const x of spaced(3, 1)) lantern(bar.at([x, 0, 0.1]), 2.25, 0.15);
    for (const x of [-0.4, 0, 0.4]) loaves(bar.at([x, WORKTOP_M, 0.25]));
    baguettes(bar.at([1, WORKTOP_M, 0.2]));
    vase(bar.at([-1.15, WORKTOP_M, 0.15]), 0.28);
    branches(bar.at([-1.15, WORKTOP_M + 0.22, 0.15]), 0.45);

    for (const seat of [room.at([-1.85, 0, 1.7], 15), room.at([-0.75, 0, 2.75], 80)]) {
      pedestalTable(seat, 0.34, TABLE_TOP_M);
      bowl(seat.at([0.05, TABLE_TOP_M, 0.1]), 0.07);
      vase(seat.at([-0.08, TABLE_TOP_M, -0.05]), 0.14);
      chair(seat.at([0, 0, -0.52]));
      chair(seat.at([0, 0, 0.52], 180));
    }
    pottedTree(room.at([-2.1, 0, 0.45]), 2.2);
  },
};

export const GALLERY: RoomPlan = {
  words: /\b(gallery|museum|exhibition|showroom|plinth)/,
  hasPlainWall: true,
  furnish(room) {
    const { metal } = room.scheme;
    artwork(room, [-1.55, 1.6], [1, 1.3], 'stones');
    artwork(room, [0.1, 1.6], [1.5, 1.8], 'fields');
    artwork(room, [1.75, 1.6], [1, 1.3], 'arches');
    bench(room.at([0.1, 0, 2.1]), 1.7);

    for (const [x, z, height] of [
      [-1.75, 1.7, 0.85],
      [-1.35, 2.35, 0.5],
      [1.75, 1.2, 0.7],
    ] as const) {
      room.box(PLINTH, [0.42, height, 0.42], [x, 0, z]);
      vase(room.at([x, height, z]), room.dice.between(0.36, 0.52));
    }

    room.box(metal, [5, 0.03, 0.03], [0.1, CEILING_M - 0.2, 0.9]);
    for (const x of spaced(3, 1.65)) {
      room.rod(metal, 0.04, [x, CEILING_M - 0.2, 0.93], [x, CEILING_M - 0.34, 0.83]);
      room.bulb([x, CEILING_M - 0.55, 0.7], 1.2);
    }
  },
};
