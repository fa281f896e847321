import { Refusal } from '@domain/contracts/errors';
import { isOwnMediaPath } from '@domain/contracts/paths';
import { PHOTO_MIN_SIDE_PX } from '@domain/limits/visuals';
import type { JobSource } from '@domain/schemas/visuals';
import type { Ports } from '@server/ports/ports';
import { requireMedia } from '@server/services/media/require-media';
import { requireRecord, type Scope } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';

/** The path of a source that the requester may use. */
export async function locateSource(context: StudioContext & Scope, source: JobSource) {
  if ('path' in source) {
    if (isOwnMediaPath(source.path, context.studio.id, context.me.id)) return source.path;
    throw new Refusal('permission-denied', 'That file is not yours.');
  }

  const path =
    'assetId' in source
      ? (await requireRecord(context, 'assets', source.assetId)).stillPath
      : (await requireRecord(context, 'assets', source.sourceOfAssetId)).sourcePath;
  if (!path) throw new Refusal('failed-precondition', 'That asset has no picture to start from.');
  return path;
}

export async function readPhoto(ports: Ports, path: string) {
  const photo = await toUprightJpeg(await requireMedia(ports).read(path));
  if (Math.min(photo.width, photo.height) >= PHOTO_MIN_SIDE_PX) return photo;
  throw new Refusal(
    'invalid-argument',
    `That image is too small or too narrow. Each side needs at least ${PHOTO_MIN_SIDE_PX} pixels.`,
  );
}
