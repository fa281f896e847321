import { paintLike, plain } from '@dev/stand-ins/imaging/interior/materials';
import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';

const CLAYS = [0xe9e2d4, 0xb9744e, 0x3a3835, 0xcbb89a, 0xf0ede6].map((hex) => plain(hex));
const BINDINGS = [0xe8e2d5, 0x9c553c, 0x3b4a52, 0xc9b48c, 0x6d7660, 0xdad3c4].map((hex) =>
  plain(hex),
);
const LEMON = plain(0xe6b833);

export function vase(spot: Spot, height: number) {
  const clay = spot.dice.oneOf(CLAYS);
  const belly = height * spot.dice.between(0.26, 0.42);
  spot.ball(clay, [belly, height * 0.42, belly], [0, height * 0.38, 0]);
  spot.cone(clay, [belly * 0.36, belly * 0.44, height * 0.3], [0, height * 0.7, 0]);
}

export function bowl(spot: Spot, radius: number) {
  spot.cone(spot.dice.oneOf(CLAYS), [radius * 0.5, radius, radius * 0.5]);
}

export function lemonBowl(spot: Spot) {
  bowl(spot, 0.17);
  for (const x of spaced(3, 0.08))
    spot.ball(LEMON, [0.045, 0.036, 0.036], [x, 0.105, spot.dice.between(-0.05, 0.05)]);
}

export function bookStack(spot: Spot) {
  for (const level of [0, 1, 2]) {
    spot.box(spot.dice.oneOf(BINDINGS), [0.29 - level * 0.025, 0.028, 0.2], [0, level * 0.028, 0], {
      turn: spot.dice.between(-9, 9),
    });
  }
}

export function bookRow(spot: Spot) {
  for (const x of spaced(spot.dice.oneOf([5, 7, 8]), 0.04))
    spot.box(spot.dice.oneOf(BINDINGS), [0.037, spot.dice.between(0.2, 0.28), 0.17], [x, 0, 0]);
}

export function pottery(spot: Spot) {
  if (spot.dice.between(0, 1) < 0.35) bowl(spot, 0.12);
  else vase(spot, spot.dice.between(0.16, 0.28));
}

export function rug(spot: Spot, width: number, depth: number) {
  spot.box(paintLike(spot.scheme.rug, 0.75), [width, 0.004, depth]);
  spot.box(spot.scheme.rug, [width - 0.16, 0.006, depth - 0.16]);
}
