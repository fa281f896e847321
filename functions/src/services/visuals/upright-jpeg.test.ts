import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';
import {
  CLEAN_PHOTO,
  describePhoto,
  heicPhoto,
  redOverBlue,
  sidewaysPhoto,
} from '@test/support/photos';

test.each([
  ['a JPEG with EXIF orientation 6 and a location', sidewaysPhoto],
  ['a HEIC', heicPhoto],
  ['a PNG', () => redOverBlue().ensureAlpha().png().toBuffer()],
  ['a WebP', () => redOverBlue().webp().toBuffer()],
])('%s arrives upright, with no metadata', async (_name, photo) => {
  const { bytes } = await toUprightJpeg(await photo());
  expect(await describePhoto(bytes)).toEqual(CLEAN_PHOTO);
});

test('the sideways photo really is on its side, with metadata', async () => {
  expect(await describePhoto(await sidewaysPhoto())).toMatchObject({
    width: 128,
    hasExif: true,
    isUpright: false,
  });
});

test('a large photo is scaled down whole', async () => {
  expect(await toUprightJpeg(heicPhoto(), 64)).toMatchObject({ width: 48, height: 64 });
});

test('a small file that would expand hugely is refused from its header', async () => {
  const png = await redOverBlue().png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expect(toUprightJpeg(png)).rejects.toThrow('up to 64 megapixels');
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
  ['half a JPEG', async () => (await redOverBlue(600, 600).jpeg().toBuffer()).subarray(0, 1200)],
])('%s is refused as unreadable', async (_name, file) => {
  await expect(toUprightJpeg(await file())).rejects.toThrow('could not be read');
});

test('any other bytes are refused as unreadable', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), (bytes) =>
      expect(toUprightJpeg(bytes))
        .rejects.toThrow('could not be read')
        .then(() => true),
    ),
    { numRuns: 20 },
  ));
