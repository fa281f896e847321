import { plain, plaster } from '@dev/stand-ins/imaging/interior/materials';
import type { Spot } from '@dev/stand-ins/imaging/interior/spot';

const BARK = plain(0x5e4d3c);
const LEAVES = [0x557040, 0x72894f].map((hex) => plain(hex, { glow: 0.04 }));
const POTS = [0xb87a55, 0xd9d0bf, 0x8d877c].map((hex) => plaster(hex, 0.3));

function sprig(spot: Spot, reach: number, rise: number, leafM: number, leafCount: number) {
  const { between, oneOf } = spot.dice;
  spot.rod(BARK, 0.004, [0, 0, 0], [0, rise, reach]);
  for (let leaf = 1; leaf <= leafCount; leaf += 1) {
    const along = 0.3 + (0.7 * leaf) / leafCount;
    const stalk = spot.at([0, rise * along, reach * along], between(-130, 130));
    stalk.ball(oneOf(LEAVES), [leafM * 0.45, 0.004, leafM], [0, 0, leafM * 0.8], {
      tilt: between(-60, 70),
    });
  }
}

/** Cut stems, from the mouth of a vase. */
export function branches(spot: Spot, height: number) {
  const { between } = spot.dice;
  for (const turn of [20, 100, 190, 275])
    sprig(spot.at([0, 0, 0], turn), height * between(0.3, 0.7), height * between(0.7, 1), 0.04, 7);
}

export function pottedTree(spot: Spot, height: number) {
  const { between, oneOf } = spot.dice;
  spot.cone(oneOf(POTS), [0.17, 0.24, 0.42]);
  spot.cone(BARK, [0.21, 0.21, 0.01], [0, 0.415, 0]);
  spot.cone(BARK, [0.022, 0.008, height - 0.7], [0, 0.4, 0]);

  const sprigCount = 17;
  for (let index = 0; index < sprigCount; index += 1) {
    const up = index / (sprigCount - 1);
    const fork = spot.at([0, height * 0.45 + (height * 0.55 - 0.32) * up, 0], index * 137);
    sprig(fork, between(0.32, 0.5) * (1 - 0.55 * up * up), between(0.2, 0.42), 0.075, 9);
  }
}
