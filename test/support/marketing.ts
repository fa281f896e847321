import sharp from 'sharp';

import { mediaPath } from '@domain/contracts/paths';
import { type TestStudio, uniqueId } from '@test/support/studio';

export const mediaOf = async (studio: TestStudio) =>
  (await studio.contextOf(studio.owner)).ports.media;

/** As if `person` had uploaded it. */
export async function storeFile(studio: TestStudio, person, name, bytes, mime = 'text/plain') {
  const path = mediaPath(studio.id, person.id, uniqueId(), name);
  await (await mediaOf(studio)).write(path, bytes, mime);
  return { path, name, mime, sizeBytes: bytes.length };
}

/** A gallery photo of one colour, which is also its title. */
export async function addPicture(studio: TestStudio, background, fields = {}) {
  const bytes = await sharp({ create: { width: 300, height: 200, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const { path } = await storeFile(studio, studio.owner, 'photo.jpg', bytes, 'image/jpeg');
  return studio.add('assets', {
    kind: 'photo',
    title: background,
    prompt: '',
    stylePreset: null,
    projectId: null,
    state: 'done',
    error: null,
    creditCost: 0,
    expiresAt: null,
    sourcePath: null,
    resultPath: path,
    stillPath: path,
    thumbnailPath: path,
    aspect: 1.5,
    isPreview: false,
    ...fields,
  });
}

/** A black frame, twice as wide as high, inside clear margins. */
export function logoPng() {
  const frame = '<path d="M100 100h200v100h-200zM110 110v80h180v-80z"/>';
  return sharp(Buffer.from(`<svg width="400" height="400">${frame}</svg>`))
    .png()
    .toBuffer();
}
