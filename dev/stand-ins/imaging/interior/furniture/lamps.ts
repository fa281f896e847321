import { plain } from '@dev/stand-ins/imaging/interior/materials';
import { CEILING_M } from '@dev/stand-ins/imaging/interior/room-plan';
import type { Spot } from '@dev/stand-ins/imaging/interior/spot';

function shade({ scheme }: Spot) {
  return scheme.hour.lamps > 0 ? plain(0xffd9a0, { glow: 2 }) : plain(0xf7eedd, { glow: 0.25 });
}

export function floorLamp(spot: Spot) {
  const { metal } = spot.scheme;
  spot.cone(metal, [0.15, 0.14, 0.02]);
  spot.cone(metal, [0.011, 0.011, 1.35]);
  spot.cone(shade(spot), [0.25, 0.17, 0.3], [0, 1.35, 0]);
  spot.bulb([0, 1.5, 0], 1.5);
}

export function tableLamp(spot: Spot) {
  spot.ball(spot.scheme.stone, [0.095, 0.13, 0.095], [0, 0.12, 0]);
  spot.cone(shade(spot), [0.18, 0.11, 0.2], [0, 0.25, 0]);
  spot.bulb([0, 0.38, 0], 0.7);
}

function flex(spot: Spot, height: number) {
  spot.rod(spot.scheme.metal, 0.005, [0, height, 0], [0, CEILING_M, 0]);
}

export function lantern(spot: Spot, height: number, radius: number) {
  flex(spot, height);
  spot.ball(shade(spot), [radius, radius * 0.82, radius], [0, height, 0]);
  spot.bulb([0, height, 0], radius * 5);
}

export function pendant(spot: Spot, height: number) {
  flex(spot, height);
  spot.cone(spot.scheme.metal, [0.18, 0.03, 0.17], [0, height, 0]);
  spot.ball(shade(spot), [0.06, 0.06, 0.06], [0, height, 0]);
  spot.bulb([0, height - 0.14, 0], 0.8);
}
