import { randomUUID } from 'node:crypto';

import { ASSET_TYPES } from '@domain/rules/assets';
import type { Asset } from '@domain/schemas/visuals';
import type { Jpeg } from '@server/ports/imaging';
import type { Ports } from '@server/ports/ports';
import { requireMedia } from '@server/services/media/require-media';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';

const THUMBNAIL_SIDE_PX = 640;

/** `file` is the MP4 or GLB of a kind whose result is more than its picture. */
export type AssetResult = { still: Jpeg; file?: Uint8Array };

/** An asset's own folder. It lies under no member's prefix, so no client can change it. */
export function assetFiles(ports: Ports, studioId: string, assetId: string) {
  const media = requireMedia(ports);
  const folder = `studios/${studioId}/assets/${assetId}/`;

  // Each name is new, so that the second of two racing requests overwrites nothing.
  async function save(name: string, bytes: Uint8Array, { mime, extension } = ASSET_TYPES.photo) {
    const path = `${folder}${name}-${randomUUID()}.${extension}`;
    await media.write(path, bytes, mime);
    return path;
  }

  return {
    holds: (path: string) => path.startsWith(folder),
    removeAll: () => media.remove(folder),
    saveSource: (photo: Jpeg) => save('source', photo.bytes),

    /** Returns the asset's fields that describe the result. */
    async saveResult(kind: Asset['kind'], { still, file }: AssetResult) {
      const thumbnail = await toUprightJpeg(still.bytes, THUMBNAIL_SIDE_PX);
      const stillPath = await save('picture', still.bytes);
      return {
        stillPath,
        thumbnailPath: await save('thumbnail', thumbnail.bytes),
        resultPath: file ? await save(kind, file, ASSET_TYPES[kind]) : stillPath,
        aspect: still.width / still.height,
      };
    },
  };
}
