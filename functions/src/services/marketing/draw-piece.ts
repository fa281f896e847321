import { Refusal } from '@domain/contracts/errors';
import { safeFileName } from '@domain/rules/file-name';
import { pictureOf, slideCountProblem, slidesOf } from '@domain/rules/marketing';
import type { PieceFields } from '@domain/schemas/marketing';
import { layOutSlide } from '@domain/slides/lay-out-slide';
import type { Scene } from '@domain/slides/scene';
import type { MediaFiles } from '@server/ports/media-files';
import { drawReel } from '@server/services/marketing/draw-reel';
import { drawJpeg } from '@server/services/marketing/draw-scene';
import { findRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function layOutPiece(context: StudioContext, piece: PieceFields) {
  const problem = slideCountProblem(piece.format, piece.assetIds.length);
  if (problem) throw new Refusal('failed-precondition', `${problem}.`);

  return Promise.all(
    slidesOf(piece).map(async (slide, index) => {
      const picture = pictureOf(await findRecord(context, 'assets', slide.assetId));
      if (picture.path) return layOutSlide({ ...piece, ...slide, picture }, context.studio);
      throw new Refusal(
        'failed-precondition',
        `The picture of slide ${index + 1} is no longer in the gallery. Choose another.`,
      );
    }),
  );
}

/** One MP4 for a reel, and otherwise a JPEG for each slide. */
export async function drawPiece(
  media: MediaFiles,
  { title, format }: PieceFields,
  scenes: Scene[],
) {
  const read = (path: string) =>
    media.read(path).catch(() => {
      throw new Refusal(
        'unavailable',
        'A picture could not be fetched from file storage. Try again.',
      );
    });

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
