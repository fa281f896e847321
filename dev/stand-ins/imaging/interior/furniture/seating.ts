import { spaced, type Spot } from '@dev/stand-ins/imaging/interior/spot';
import type { Material } from '@dev/stand-ins/imaging/tracer/scene';

export function legs(spot: Spot, width: number, depth: number, height: number, radius = 0.018) {
  for (const x of spaced(2, width)) {
    for (const z of spaced(2, depth))
      spot.rod(spot.scheme.wood, radius, [x * 1.08, 0, z * 1.12], [x, height, z]);
  }
}

export function cushion(spot: Spot, cover: Material, width = 0.46, height = 0.42) {
  spot.box(cover, [width, height, 0.15], [0, 0, 0], { round: 0.075, tilt: 20 });
}

export function sofa(spot: Spot, seats = 3) {
  const { main, accent, linen } = spot.scheme;
  const width = seats * 0.74;
  legs(spot, width, 0.7, 0.16, 0.022);
  spot.box(main, [width + 0.2, 0.14, 0.9], [0, 0.14, 0], { round: 0.04 });
  spot.box(main, [width + 0.2, 0.56, 0.16], [0, 0.16, -0.39], { round: 0.07 });

  for (const x of spaced(2, width + 0.2))
    spot.box(main, [0.21, 0.47, 0.95], [x, 0.14, 0], { round: 0.09 });
  for (const x of spaced(seats, 0.74)) {
    spot.box(main, [0.735, 0.18, 0.76], [x, 0.27, 0.11], { round: 0.065 });
    spot.box(main, [0.73, 0.44, 0.2], [x, 0.42, -0.24], { round: 0.09, tilt: 12 });
  }
  cushion(spot.at([0.26 - width / 2, 0.44, -0.02], 22), linen);
  cushion(spot.at([0.6 - width / 2, 0.44, 0.04], 6), accent, 0.42, 0.32);
  cushion(spot.at([width / 2 - 0.27, 0.44, -0.02], -20), linen);
}

export function armchair(spot: Spot) {
  const { wood, accent } = spot.scheme;
  legs(spot, 0.66, 0.56, 0.54, 0.02);
  for (const x of spaced(2, 0.66))
    spot.box(wood, [0.06, 0.03, 0.7], [x, 0.53, 0], { round: 0.014 });
  spot.box(wood, [0.66, 0.04, 0.62], [0, 0.24, 0], { tilt: 5 });
  spot.box(accent, [0.6, 0.15, 0.64], [0, 0.28, 0.03], { round: 0.06, tilt: 5 });
  spot.box(accent, [0.6, 0.5, 0.14], [0, 0.35, -0.3], { round: 0.065, tilt: 16 });
}

export function chair(spot: Spot) {
  const { wood, rug } = spot.scheme;
  legs(spot, 0.36, 0.34, 0.44, 0.016);
  spot.box(rug, [0.45, 0.045, 0.43], [0, 0.43, 0], { round: 0.022 });
  for (const x of spaced(5, 0.088)) spot.rod(wood, 0.009, [x, 0.44, -0.19], [x * 1.1, 0.78, -0.25]);
  spot.box(wood, [0.47, 0.07, 0.026], [0, 0.75, -0.25], { round: 0.013, tilt: 10 });
}

export function stool(spot: Spot, height = 0.64) {
  legs(spot, 0.22, 0.22, height, 0.016);
  spot.cone(spot.scheme.wood, [0.17, 0.19, 0.045], [0, height, 0]);
  for (const z of spaced(2, 0.24))
    spot.rod(spot.scheme.wood, 0.01, [-0.115, height / 3, z], [0.115, height / 3, z]);
}

export function bench(spot: Spot, width: number) {
  legs(spot, width - 0.24, 0.28, 0.34, 0.02);
  spot.box(spot.scheme.wood, [width, 0.035, 0.42], [0, 0.32, 0]);
  spot.box(spot.scheme.accent, [width - 0.02, 0.09, 0.41], [0, 0.35, 0], { round: 0.04 });
}
