import { unit, type Vec, vec } from '@dev/stand-ins/imaging/maths/vector';
import { drawAdaptively } from '@dev/stand-ins/imaging/tracer/draw-adaptively';
import { createLightGrid } from '@dev/stand-ins/imaging/tracer/light-grid';
import { openLight, sunShare, trace } from '@dev/stand-ins/imaging/tracer/lighting';
import type { Camera, Scene } from '@dev/stand-ins/imaging/tracer/scene';
import { growTree } from '@dev/stand-ins/imaging/tracer/shape-tree';
import type { Size } from '@server/ports/imaging';

/** The picture's half width over the focal length: about a 30 mm lens. */
const SPREAD = 0.66;
/** The camera stays level and its frame is shifted, so that verticals stay upright. */
const HORIZON_FROM_TOP = 0.45;

function createLens({ position, targetX, isMirrored }: Camera, { width, height }: Size) {
  const forward = unit(vec(targetX - position.x, 0, -position.z));
  const perPixel = (2 * SPREAD) / width;
  return (x: number, y: number) => {
    const across = (x - width / 2) * perPixel * (isMirrored ? -1 : 1);
    const up = (height * HORIZON_FROM_TOP - y) * perPixel;
    return unit(vec(forward.x - forward.z * across, up, forward.z + forward.x * across));
  };
}

/** Light as a screen shows it, with highlights rolling off as on film. */
function expose(light: number) {
  return Math.sqrt(light / Math.sqrt(0.55 + light * light));
}

export function renderScene(scene: Scene, size: Size) {
  const stage = { ...scene, tree: growTree(scene.shapes) };
  const sightAt = createLens(scene.camera, size);
  const softLightAt = createLightGrid(stage, size, sightAt);
  const { sun } = scene.daylight;

  function sample(x: number, y: number): Vec {
    const hit = trace(stage, scene.camera.position, sightAt(x, y));
    const { base, pattern, glow } = hit.material;
    const tint = pattern ? pattern(hit.point) : base;
    if (hit.material === scene.room.view)
      return vec(expose(tint.x * glow), expose(tint.y * glow), expose(tint.z * glow));

    const { shade, sheen } = softLightAt(hit, x, y);
    const open = openLight(stage, hit);
    const sunlit = sunShare(stage, hit);
    return vec(
      expose(tint.x * (open.x * shade.x + sun.x * sunlit + glow) + sheen),
      expose(tint.y * (open.y * shade.y + sun.y * sunlit + glow) + sheen),
      expose(tint.z * (open.z * shade.z + sun.z * sunlit + glow) + sheen),
    );
  }

  return drawAdaptively(size, sample);
}
