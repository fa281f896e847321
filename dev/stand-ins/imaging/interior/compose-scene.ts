import { buildShell } from '@dev/stand-ins/imaging/interior/architecture';
import { readPrompt } from '@dev/stand-ins/imaging/interior/read-prompt';
import { WINDOW_WALL_X } from '@dev/stand-ins/imaging/interior/room-plan';
import { createSpot } from '@dev/stand-ins/imaging/interior/spot';
import { createDice, type Dice } from '@dev/stand-ins/imaging/maths/noise';
import { scale, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import { INWARDS } from '@dev/stand-ins/imaging/tracer/room-shell';
import type { Camera, Light, Opening, Scene, Shape } from '@dev/stand-ins/imaging/tracer/scene';
import type { ImageBrief } from '@server/ports/imaging';

function skylight({ wall, centre, width, sill, top }: Opening, sky: Vec): Light {
  const height = top - sill;
  const y = sill + height / 2;
  const isSide = wall === 'side';
  return {
    centre: isSide ? vec(WINDOW_WALL_X, y, centre) : vec(centre, y, 0),
    size: isSide ? vec(0, height, width) : vec(width, height, 0),
    power: scale(sky, width * height),
    facing: INWARDS[wall],
  };
}

/** Anywhere from square on to the back wall to a view into the corner by the windows. */
function placeCamera({ between }: Dice): Camera {
  const swing = between(0, 1);
  return {
    position: vec(-0.2 + 2.4 * swing, between(1.15, 1.4), 5.5 - 0.9 * swing * swing),
    targetX: -0.3 - 1.05 * swing,
    isMirrored: between(0, 1) < 0.5,
  };
}

export function composeScene({ prompt, stylePreset, seed }: ImageBrief): Scene {
  const { plan, scheme } = readPrompt(prompt, stylePreset);
  const dice = createDice(seed);
  const camera = placeCamera(dice);
  const shapes: Shape[] = [];
  const lights: Light[] = [];

  const spot = createSpot({ scheme, dice, shapes, lights });
  const room = buildShell(spot, plan);
  plan.furnish(spot);
  lights.push(...room.openings.map((opening) => skylight(opening, scheme.hour.sky)));
  return { room, shapes, lights, camera, daylight: scheme.hour };
}
