import { REEL_SLIDE_SEC, SLIDE_COUNTS } from '@domain/limits/marketing';
import { countOf, joinFacts, sentenceCase } from '@domain/rules/words';
import {
  contentOf,
  type Piece,
  type PieceFields,
  type PieceFormat,
  type Slide,
} from '@domain/schemas/marketing';
import type { Member } from '@domain/schemas/studio';
import type { Asset } from '@domain/schemas/visuals';
import type { Picture } from '@domain/slides/layouts';
import type { Brand } from '@domain/slides/scene';

/** How a piece is named among other kinds of request. */
export function pieceLabel({ format, title }: PieceFields) {
  return `${sentenceCase(format)}: ${title}`;
}

export function slidesOf({ assetIds, headlines, layouts }: PieceFields): Slide[] {
  return assetIds.map((assetId, index) => ({
    assetId,
    headline: headlines[index] ?? '',
    layout: layouts[index] ?? 'gallery',
  }));
}

/** Only a render has a "before": the photo that it was made from. */
export function pictureOf(asset: Asset | null | undefined): Picture {
  return {
    path: asset?.stillPath ?? null,
    beforePath: asset?.kind === 'render' ? asset.sourcePath : null,
  };
}

/** Null where the format takes that many slides. */
export function slideCountProblem(format: PieceFormat, count: number) {
  const { min, max } = SLIDE_COUNTS[format];
  if (count >= min && count <= max) return null;
  return min === max ? `A ${format} needs one picture` : `A ${format} needs ${min}–${max} slides`;
}

/** "Post", "Carousel · 3 slides", "Reel · 9 s". */
export function describeFormat({ format, assetIds: { length } }: PieceFields) {
  const sizes = {
    post: null,
    carousel: countOf(length, 'slide'),
    reel: `${length * REEL_SLIDE_SEC} s`,
  };
  return joinFacts(sentenceCase(format), sizes[format]);
}

export function pieceStatus({ state, awaitsApproval }: Piece) {
  return awaitsApproval ? 'waiting' : state;
}
export type PieceStatus = ReturnType<typeof pieceStatus>;

export function mayAdvance(piece: Piece, member: Member) {
  return piece.ownerId === member.id || member.role === 'owner';
}

export type PieceStep = 'ask' | 'approve' | 'publish';

/** What this member can do to move the piece on. */
export function nextStep(piece: Piece, member: Member): PieceStep | null {
  if (!mayAdvance(piece, member) || piece.state === 'published') return null;
  if (piece.state === 'approved') return 'publish';
  if (member.role === 'owner') return 'approve';
  return piece.awaitsApproval ? null : 'ask';
}

/** What an approver has on screen: the piece, in the studio's name and style. */
export function proofOf(piece: PieceFields, { name, styleProfile }: Brand) {
  const { palette, typeface, logoPath } = styleProfile;
  return JSON.stringify([contentOf(piece), name, palette, typeface, logoPath]);
}
