import { expect, test } from 'vitest';

import { readPrompt } from '@dev/stand-ins/imaging/interior/read-prompt';
import { BEDROOM, LIVING_ROOM } from '@dev/stand-ins/imaging/interior/rooms/living-rooms';
import { decodePicture, meanBrightness } from '@dev/stand-ins/imaging/picture';
import { estimateRoomDepth } from '@dev/stand-ins/imaging/room-depth';
import { drawInterior, renderPhoto } from '@dev/stand-ins/imaging/stills';
import { STYLE_PRESET_NAMES } from '@domain/schemas/visuals';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';

const brief = { prompt: 'Gallery', stylePreset: 'scandinavian', seed: 1, width: 120, height: 40 };
const photo = await toUprightJpeg(await drawInterior(brief));
const brightnessOf = async (bytes) => meanBrightness(await decodePicture(bytes, brief));

test("the prompt's words choose the room, its colours and its features", () => {
  const { plan, scheme } = readPrompt(
    'A bedroom off the kitchen, red walls, green throw, beams',
    'japandi',
  );

  expect(plan).toBe(BEDROOM);
  expect(scheme.backWall.base.x).toBeGreaterThan(scheme.backWall.base.y);
  expect(scheme.main.base.y).toBeGreaterThan(scheme.main.base.x);
  expect(scheme.features).toContain('beams');
  expect(readPrompt('Somewhere calm', 'japandi').plan).toBe(LIVING_ROOM);
});

test('a room is bright by day and darker in the evening', async () => {
  const day = await brightnessOf(photo.bytes);
  expect(day).toBeGreaterThan(0.6);
  expect(await brightnessOf(await drawInterior({ ...brief, stylePreset: 'evening' }))).toBeLessThan(
    day - 0.15,
  );
});

test('each preset regrades a photo in its own way', async () => {
  const renders = await Promise.all(
    STYLE_PRESET_NAMES.map((stylePreset) => renderPhoto({ ...brief, stylePreset, photo })),
  );
  const levels = await Promise.all(renders.map(brightnessOf));

  expect(new Set(levels).size).toBe(STYLE_PRESET_NAMES.length);
  expect(Math.min(...levels)).toBeGreaterThan(0.2);
});

test('depth is room-shaped: the middle is farther than the floor and the sides', async () => {
  const { width, height, depth } = await estimateRoomDepth(photo);
  const middleRow = Math.floor(height / 2) * width;
  const middle = depth[middleRow + width / 2];

  expect(depth[middleRow]).toBeLessThan(middle * 0.8);
  expect(depth[depth.length - width / 2]).toBeLessThan(middle * 0.8);
});
