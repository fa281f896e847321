import { artwork } from '@dev/stand-ins/imaging/interior/furniture/artwork';
import { floorLamp, lantern, tableLamp } from '@dev/stand-ins/imaging/interior/furniture/lamps';
import {
  bookRow,
  bookStack,
  pottery,
  rug,
  vase,
} from '@dev/stand-ins/imaging/interior/furniture/objects';
import { branches, pottedTree } from '@dev/stand-ins/imaging/interior/furniture/plants';
import {
  armchair,
  bench,
  chair,
  cushion,
  sofa,
} from '@dev/stand-ins/imaging/interior/furniture/seating';
import {
  bookcase,
  sideboard,
  SIDEBOARD_TOP_M,
} from '@dev/stand-ins/imaging/interior/furniture/storage';
import {
  coffeeTable,
  pedestalTable,
  table,
  TABLE_TOP_M,
} from '@dev/stand-ins/imaging/interior/furniture/tables';
import type { RoomPlan } from '@dev/stand-ins/imaging/interior/room-plan';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';

export const LIVING_ROOM: RoomPlan = {
  words: /\b(living|lounge|sitting|lobby|snug|sofa|couch|reception)/,
  furnish(room) {
    rug(room.at([-0.1, 0, 1.65]), 3.3, 2.2);
    sofa(room.at([-0.15, 0, 0.62]));
    coffeeTable(room.at([0, 0, 1.85]));
    armchair(room.at([-1.55, 0, 2], 72));
    pottedTree(room.at([-2.05, 0, 0.55]), room.dice.between(1.9, 2.3));
    floorLamp(room.at([1.5, 0, 0.5]));
    lantern(room.at([0, 0, 1.85]), 2.42, 0.27);
    bookcase(room.at([2.55, 0, 0.2]), 1.2, [bookRow, bookStack, pottery]);
    room.box(room.scheme.linen, [0.56, 0.38, 0.56], [1.2, 0, 1.95], { round: 0.17 });

    if (room.dice.between(0, 1) < 0.5) return artwork(room, [-0.15, 1.72], [1.5, 1], 'hills');
    artwork(room, [-0.62, 1.72], [0.78, 1.02], 'arches');
    artwork(room, [0.32, 1.72], [0.78, 1.02], 'stones');
  },
};

function bed(spot: Spot) {
  const { wood, linen, main, accent, rug: weave } = spot.scheme;
  spot.box(wood, [1.7, 0.12, 1.8], [0, 0, 1.1]);
  spot.box(wood, [1.96, 0.14, 2.15], [0, 0.12, 1.15], { round: 0.02 });
  for (const x of spaced(7, 0.3))
    spot.box(weave, [0.3, 1.1, 0.13], [x, 0.1, 0.12], { round: 0.055 });

  spot.box(linen, [1.8, 0.26, 2], [0, 0.25, 1.17], { round: 0.08 });
  spot.box(linen, [1.92, 0.33, 1.45], [0, 0.24, 1.5], { round: 0.11 });
  spot.box(linen, [1.95, 0.33, 0.3], [0, 0.275, 0.92], { round: 0.11 });
  spot.box(main, [1.99, 0.42, 0.74], [0, 0.175, 1.78], { round: 0.1 });
  for (const x of spaced(2, 0.86)) {
    cushion(spot.at([x, 0.5, 0.33]), linen, 0.74, 0.46);
    cushion(spot.at([x * 0.85, 0.5, 0.52]), main, 0.5, 0.38);
  }
  cushion(spot.at([0, 0.51, 0.68]), accent, 0.5, 0.27);
}

export const BEDROOM: RoomPlan = {
  words: /\b(bed|suite|guest room|hotel room)/,
  furnish(room) {
    rug(room.at([0, 0, 1.9]), 3.2, 2.1);
    bed(room);
    bench(room.at([0, 0, 2.5]), 1.4);
    for (const x of spaced(2, 2.8)) {
      sideboard(room.at([x, 0, 0.3]), 1);
      tableLamp(room.at([x, SIDEBOARD_TOP_M, 0.3]));
    }
    artwork(room, [0, 1.9], [1.3, 0.85], room.dice.oneOf(['hills', 'stones']));
    pottedTree(room.at([-2.15, 0, 0.6]), 2);
    armchair(room.at([2.35, 0, 0.9], -35));
  },
};

export const STUDY: RoomPlan = {
  words: /\b(study|office|library|desk|workspace|books)/,
  hasPlainWall: true,
  furnish(room) {
    for (const x of spaced(3, 1.2))
      bookcase(room.at([x + 0.3, 0, 0.18]), 1.2, [bookRow, bookRow, bookStack, pottery]);
    rug(room.at([0, 0, 1.8]), 3, 2);
    table(room.at([0.2, 0, 1.75]), 1.8, 0.8);
    chair(room.at([0.2, 0, 1.2], 8));
    tableLamp(room.at([-0.45, TABLE_TOP_M, 1.7]));
    bookStack(room.at([0.3, TABLE_TOP_M, 1.85]));
    vase(room.at([0.85, TABLE_TOP_M, 1.7]), 0.22);
    branches(room.at([0.85, TABLE_TOP_M + 0.18, 1.7]), 0.35);
    armchair(room.at([-1.6, 0, 2], 60));
    pedestalTable(room.at([-1.1, 0, 2.65]), 0.22, 0.5);
    floorLamp(room.at([2.5, 0, 0.6]));
    pottedTree(room.at([-2.1, 0, 0.6]), 2.1);
  },
};
