import { setImmediate } from 'node:timers/promises';

import { REEL_SLIDE_SEC } from '@domain/limits/marketing';
import { CANVASES, type Scene } from '@domain/slides/scene';
import { blendOnto, prepareScene, type ReadFile } from '@server/services/marketing/draw-scene';
import { encodeMp4 } from '@server/services/visuals/encode-mp4';

const SIZE = { width: 720, height: 1280 };
const FPS = 24;
const SLIDE_FRAMES = REEL_SLIDE_SEC * FPS;
const FADE_FRAMES = 8;

/** Photos move one whole pixel a frame, which is smooth without resampling. */
async function* reelFrames(scenes: Scene[], read: ReadFile) {
  let leaving: Buffer | undefined;
  for (const scene of scenes) {
    const draw = await prepareScene(scene, read, {
      scale: SIZE.width / CANVASES.reel.width,
      travelPx: SLIDE_FRAMES,
    });
    for (let count = 1; count <= SLIDE_FRAMES; count += 1) {
      const frame = draw(count);
      if (leaving && count < FADE_FRAMES) blendOnto(frame, leaving, 1 - count / FADE_FRAMES);
      if (count === SLIDE_FRAMES) leaving = frame;
      yield frame;
      // Lets the instance answer other calls between frames.
      await setImmediate();
    }
  }
}

export function drawReel(scenes: Scene[], read: ReadFile) {
  return encodeMp4({ ...SIZE, fps: FPS, frames: reelFrames(scenes, read) });
}
