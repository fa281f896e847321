import { z } from 'zod';

import { slideCountProblem, slidesOf } from '@domain/rules/marketing';
import { type PieceFields, pieceFields, slideSchema } from '@domain/schemas/marketing';
import { firstUnprintable } from '@domain/slides/fit-text';

function printable(field: z.ZodString) {
  return field.superRefine((text, context) => {
    const character = firstUnprintable(text);
    if (character)
      context.addIssue(`“${character}” cannot be printed on a slide. Put it in the caption.`);
  });
}

/** The editor works on slides, and saves the lists that a piece stores. */
export const pieceForm = pieceFields
  .pick({ format: true, projectId: true, caption: true })
  .extend({
    title: printable(pieceFields.shape.title),
    slides: z.array(slideSchema.extend({ headline: printable(slideSchema.shape.headline) })),
  })
  .superRefine(({ format, slides }, context) => {
    const message = slideCountProblem(format, slides.length);
    if (message) context.addIssue({ code: 'custom', message, path: ['slides'] });
  })
  .transform(({ slides, ...fields }): PieceFields => ({
    ...fields,
    assetIds: slides.map(({ assetId }) => assetId),
    headlines: slides.map(({ headline }) => headline),
    layouts: slides.map(({ layout }) => layout),
  }));
export type PieceFormValues = z.input<typeof pieceForm>;

export function toPieceForm(piece: PieceFields): PieceFormValues {
  const { title, format, projectId, caption } = piece;
  return { title, format, projectId, caption, slides: slidesOf(piece) };
}
