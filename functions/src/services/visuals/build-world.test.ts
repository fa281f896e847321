import fc from 'fast-check';
import { validateBytes } from 'gltf-validator';
import { expect, test } from 'vitest';

import { buildWorld } from '@server/services/visuals/build-world';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';
import { worldMesh } from '@server/services/visuals/world-mesh';
import { sidewaysPhoto } from '@test/support/photos';

const nearBelow = { width: 2, height: 2, depth: [800, 800, 400, 400], focalPx: 2 };

test("a world passes Khronos' validator", async () => {
  const picture = await toUprightJpeg(await sidewaysPhoto());
  const { issues, info } = await validateBytes(await buildWorld(picture, nearBelow));

  expect(issues.messages.filter(({ severity }) => severity < 2)).toEqual([]);
  expect(info).toMatchObject({
    hasTextures: true,
    hasDefaultScene: true,
    totalVertexCount: 25_600,
  });
});

test('each point lies on its line of sight, at its depth, scaled to a room', () => {
  const { positions } = worldMesh(nearBelow, 2);
  expect([...positions.slice(0, 3)]).toEqual([-2, 1, -4]);
  expect([...positions.slice(-3)]).toEqual([1, -0.5, -2]);
});

test('a point with no depth lies farthest away', () => {
  expect(worldMesh({ ...nearBelow, depth: [0, 800, 400, 400] }, 2).positions[2]).toBe(-40);
});

test('wild depths and lenses still give a finite mesh in front of the camera', () => {
  const wild = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(wild, wild, (outlier, focalPx) => {
      const { positions } = worldMesh({ ...nearBelow, depth: [outlier, 3, 2, 1], focalPx }, 1.5);
      return positions.every(
        (value, index) => Number.isFinite(value) && (index % 3 < 2 || value < 0),
      );
    }),
    { numRuns: 10 },
  );
});
