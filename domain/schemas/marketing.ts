import { z } from 'zod';

import {
  CAPTION_MAX_CHARS,
  HEADLINE_MAX_CHARS,
  PIECE_TITLE_MAX_CHARS,
  SLIDES_MAX,
} from '@domain/limits/marketing';
import { idField, ownedRecordShape, storedFileSchema, textField } from '@domain/schemas/fields';

export const PIECE_FORMATS = ['post', 'carousel', 'reel'] as const;
export type PieceFormat = (typeof PIECE_FORMATS)[number];

export const SLIDE_LAYOUTS = ['cover', 'gallery', 'band', 'arch', 'compare'] as const;
export type SlideLayout = (typeof SLIDE_LAYOUTS)[number];

export const slideSchema = z.object({
  assetId: idField,
  headline: textField(HEADLINE_MAX_CHARS),
  layout: z.enum(SLIDE_LAYOUTS),
});
export type Slide = z.infer<typeof slideSchema>;

export const pieceFields = z.object({
  /** Also printed, small, on every slide. */
  title: textField(PIECE_TITLE_MAX_CHARS).min(1, 'Enter a title'),
  format: z.enum(PIECE_FORMATS),
  projectId: idField.nullable(),
  // One entry a slide in each of these three.
  assetIds: z.array(slideSchema.shape.assetId).min(1).max(SLIDES_MAX),
  headlines: z.array(slideSchema.shape.headline).max(SLIDES_MAX),
  layouts: z.array(slideSchema.shape.layout).max(SLIDES_MAX),
  caption: textField(CAPTION_MAX_CHARS),
});
export type PieceFields = z.infer<typeof pieceFields>;

/** Everything of a piece that the public would see, as one comparable value. */
export function contentOf({ title, format, assetIds, headlines, layouts, caption }: PieceFields) {
  return JSON.stringify([title, format, assetIds, headlines, layouts, caption]);
}

export const pieceSchema = pieceFields
  .extend({
    ...ownedRecordShape,
    // The rest is written only by the server.
    state: z.enum(['draft', 'approved', 'published']).default('draft'),
    awaitsApproval: z.boolean().default(false),
    approvedBy: idField.nullable().default(null),
    /** The content that the three fields above are about. */
    reviewedContent: z.string().default(''),
    /** Made at the last approval. */
    files: z.array(storedFileSchema).default([]),
  })
  // Worked out on every read, so that an edit by any path returns the piece to draft at once.
  .overwrite((piece) =>
    piece.reviewedContent === contentOf(piece)
      ? piece
      : { ...piece, state: 'draft' as const, awaitsApproval: false, approvedBy: null },
  );
export type Piece = z.infer<typeof pieceSchema>;
