import { artwork } from '@dev/stand-ins/imaging/interior/furniture/artwork';
import { lantern, pendant, tableLamp } from '@dev/stand-ins/imaging/interior/furniture/lamps';
import {
  bookStack,
  lemonBowl,
  pottery,
  rug,
  vase,
} from '@dev/stand-ins/imaging/interior/furniture/objects';
import { branches, pottedTree } from '@dev/stand-ins/imaging/interior/furniture/plants';
import { chair, stool } from '@dev/stand-ins/imaging/interior/furniture/seating';
import {
  cabinets,
  counter,
  shelves,
  sideboard,
  SIDEBOARD_TOP_M,
  WORKTOP_M,
} from '@dev/stand-ins/imaging/interior/furniture/storage';
import { table, TABLE_TOP_M } from '@dev/stand-ins/imaging/interior/furniture/tables';
import { plain } from '@dev/stand-ins/imaging/interior/materials';
import { CEILING_M, type RoomPlan } from '@dev/stand-ins/imaging/interior/room-plan';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';

const ENAMEL = plain(0xf5f4f0, { gloss: 1 });
const WATER = plain(0xa9c4c4, { gloss: 2 });
const MIRROR = plain(0x6d7577, { gloss: 14 });
const HOB = plain(0x232323, { gloss: 1 });

function tap(spot: Spot, height: number) {
  spot.cone(spot.scheme.metal, [0.014, 0.014, height]);
  spot.rod(spot.scheme.metal, 0.013, [0, height, 0], [0, height - 0.03, 0.2]);
}

export const KITCHEN: RoomPlan = {
  words: /\b(kitchen|island|pantry|cabinet|worktop)/,
  hasPlainWall: true,
  furnish(room) {
    const { stone, wall, wood } = room.scheme;
    cabinets(room.at([-0.55, 0, 0.3]), 7, WORKTOP_M - 0.04);
    cabinets(room.at([2.15, 0, 0.3]), 2, 2.4);
    room.box(stone, [4.2, 0.04, 0.63], [-0.55, WORKTOP_M - 0.04, 0.32]);
    room.box(stone, [4.2, 0.62, 0.03], [-0.55, WORKTOP_M, 0.015]);
    room.box(wall, [1, CEILING_M - 1.7, 0.45], [0.65, 1.7, 0.22]);
    room.box(wood, [1.04, 0.08, 0.48], [0.65, 1.64, 0.23]);
    room.box(HOB, [0.8, 0.015, 0.48], [0.65, WORKTOP_M, 0.33]);
    shelves(room.at([-1.2, 0, 0.14]), 2.3, [1.58, 2.02], [pottery, pottery, bookStack]);
    tap(room.at([-1.4, WORKTOP_M, 0.12]), 0.34);

    const island = room.at([-0.2, 0, 1.95]);
    counter(island, 2.3, wood);
    for (const x of spaced(3, 0.66)) stool(island.at([x, 0, 0.68]));
    for (const x of spaced(2, 1.2)) pendant(island.at([x, 0, 0]), 1.92);
    lemonBowl(island.at([0.45, WORKTOP_M, 0.1]));
    vase(island.at([-0.7, WORKTOP_M, 0]), 0.26);
    branches(island.at([-0.7, WORKTOP_M + 0.2, 0]), 0.42);
  },
};

export const DINING_ROOM: RoomPlan = {
  words: /\b(dining|dinner|breakfast)/,
  backWindows: [-1.35, 0.15],
  furnish(room) {
    const middle = room.at([-0.3, 0, 1.75]);
    rug(middle, 3.4, 2.3);
    table(middle, 2.4, 1);
    for (const x of spaced(3, 0.66)) {
      chair(middle.at([x, 0, -0.55]));
      chair(middle.at([x, 0, 0.58], 180 + room.dice.between(-10, 10)));
    }
    lantern(middle.at([-0.45, 0, 0]), 2, 0.3);
    lantern(middle.at([0.3, 0, 0]), 2.15, 0.21);
    vase(middle.at([-0.2, TABLE_TOP_M, 0]), 0.3);
    branches(middle.at([-0.2, TABLE_TOP_M + 0.24, 0]), 0.48);
    lemonBowl(middle.at([0.45, TABLE_TOP_M, 0]));

    sideboard(room.at([1.95, 0, 0.26]), 3);
    tableLamp(room.at([2.45, SIDEBOARD_TOP_M, 0.26]));
    bookStack(room.at([1.6, SIDEBOARD_TOP_M, 0.26]));
    artwork(room, [1.8, 1.6], [0.9, 1.15]);
    pottedTree(room.at([-2.25, 0, 0.5]), 2);
  },
};

export const BATHROOM: RoomPlan = {
  words: /\b(bath|spa\b|tub\b|en-?suite|shower|vanity)/,
  backWindows: [-0.95],
  furnish(room) {
    const { stone, metal, main, linen } = room.scheme;
    const tub = room.at([-0.9, 0, 1.15]);
    tub.box(ENAMEL, [1, 0.58, 0.84]);
    tub.box(WATER, [1, 0.004, 0.72], [0, 0.58, 0]);
    for (const x of spaced(2, 0.98)) {
      tub.cone(ENAMEL, [0.42, 0.42, 0.58], [x, 0, 0]);
      tub.cone(WATER, [0.36, 0.36, 0.004], [x, 0.58, 0]);
    }
    tap(tub.at([1.02, 0, 0], -90), 0.92);
    rug(room.at([-0.7, 0, 2.2]), 1.6, 0.8);
    stool(room.at([0.3, 0, 1.8]), 0.4);
    room.box(main, [0.32, 0.06, 0.26], [0.3, 0.445, 1.8], { round: 0.03 });
    room.box(linen, [0.3, 0.06, 0.24], [0.3, 0.5, 1.8], { round: 0.03 });

    const vanity = room.at([1.25, 0, 0.26]);
    vanity.box(stone, [2, CEILING_M, 0.04], [0, 0, -0.24]);
    cabinets(vanity, 3, 0.78);
    vanity.box(stone, [1.84, 0.04, 0.64], [0, 0.78, 0]);
    vanity.cone(ENAMEL, [0.15, 0.23, 0.13], [0, 0.82, 0.06]);
    tap(vanity.at([0, 0.82, -0.18]), 0.28);
    vanity.rod(metal, 0.46, [0, 1.7, -0.22], [0, 1.7, -0.19]);
    vanity.rod(MIRROR, 0.44, [0, 1.7, -0.22], [0, 1.7, -0.185]);
    for (const x of spaced(2, 1.4)) lantern(vanity.at([x, 0, 0]), 1.75, 0.1);
    pottedTree(room.at([-2.2, 0, 0.5]), 1.9);
  },
};
