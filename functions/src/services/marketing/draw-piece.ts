import { safeFileName } from '@domain/rules/file-name';
import type { PieceFields } from '@domain/schemas/marketing';
import type { Scene } from '@domain/slides/scene';
import type { MediaFiles } from '@server/ports/media-files';
import { drawReel } from '@server/services/marketing/draw-reel';
import { drawJpeg } from '@server/services/marketing/draw-scene';

/** One MP4 for a reel, and otherwise a JPEG for each slide. */
export async function drawPiece(
  media: MediaFiles,
  { title, format }: PieceFields,
  scenes: Scene[],
) {
  const read = (path: string) => media.read(path);

  if (format === 'reel')
    return [
      {
        name: safeFileName(`${title}.mp4`),
        mime: 'video/mp4',
        bytes: await drawReel(scenes, read),
      },
    ];

  return Promise.all(
    scenes.map(async (scene, index) => ({
      name: safeFileName(`${title} ${String(index + 1).padStart(2, '0')}.jpg`),
      mime: 'image/jpeg',
      bytes: await drawJpeg(scene, read),
    })),
  );
}
