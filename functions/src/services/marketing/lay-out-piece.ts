import { Refusal } from '@domain/contracts/errors';
import { pictureOf, slideCountProblem, slidesOf } from '@domain/rules/marketing';
import type { PieceFields } from '@domain/schemas/marketing';
import { firstUnprintable } from '@domain/slides/fit-text';
import { layOutSlide } from '@domain/slides/lay-out-slide';
import type { Brand } from '@domain/slides/scene';
import { findRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** A layout leaves out what its fonts lack, which would change the words. */
function requireWholeWords({ title, headlines }: PieceFields, { name, styleProfile }: Brand) {
  const inPiece = firstUnprintable([title, ...headlines].join(' '));
  const inName = !styleProfile.logoPath && firstUnprintable(name);
  if (!inPiece && !inName) return;

  throw new Refusal(
    'failed-precondition',
    inPiece
      ? `A slide cannot print “${inPiece}”. Edit the piece first.`
      : `A slide cannot print “${inName}” in the studio’s name. Add a logo in Studio style to take its place.`,
  );
}

export async function layOutPiece(context: StudioContext, piece: PieceFields) {
  const problem = slideCountProblem(piece.format, piece.assetIds.length);
  if (problem) throw new Refusal('failed-precondition', `${problem}.`);
  requireWholeWords(piece, context.studio);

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
