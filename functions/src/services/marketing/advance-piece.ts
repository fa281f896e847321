import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { recordPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { mayAdvance, pieceStatus } from '@domain/rules/marketing';
import { contentOf } from '@domain/schemas/marketing';
import { notify } from '@server/services/notifications/notify';
import { collectionRef, requireRecord, type Scope, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

type PieceRef = { pieceId: string };

async function requireOwnPiece(context: StudioContext & Scope, { pieceId }: PieceRef) {
  const { studio, me } = context;
  const piece = await requireRecord(context, 'marketingPieces', pieceId);
  if (!mayAdvance(piece, me))
    throw new Refusal(
      'permission-denied',
      'Only the owner of this piece or of the studio can do this.',
    );
  return { piece, ref: collectionRef(studio.id, 'marketingPieces').doc(pieceId) };
}

/** Tells the studio's owners, once for each version of the piece. */
export function requestPieceApproval(context: StudioContext, input: PieceRef) {
  const { studio, me, members } = context;
  const approverIds = studioOwnerIds(members).filter((id) => id !== me.id);

  return getFirestore().runTransaction(async (transaction) => {
    const { piece, ref } = await requireOwnPiece({ ...context, transaction }, input);
    if (pieceStatus(piece) !== 'draft') return;

    transaction.update(ref, {
      state: 'draft',
      awaitsApproval: true,
      approvedBy: null,
      reviewedContent: contentOf(piece),
      ...touched(),
    });
    notify(transaction, context, approverIds, {
      type: 'approval_needed',
      title: `${me.name} asks you to approve a ${piece.format}`,
      body: piece.title,
      targetPath: recordPath(studio.id, 'marketingPieces', piece.id),
    });
  });
}

export function returnPiece(context: StudioContext, input: PieceRef & { note: string }) {
  const { studio, me } = context;
  return getFirestore().runTransaction(async (transaction) => {
    const { piece, ref } = await requireOwnPiece({ ...context, transaction }, input);
    if (piece.state !== 'draft')
      throw new Refusal('failed-precondition', 'This piece has already been approved.');
    if (!piece.awaitsApproval) return;

    transaction.update(ref, { awaitsApproval: false, ...touched() });
    notify(transaction, context, [piece.ownerId], {
      type: 'changed',
      title: `${me.name} sent back ${piece.title}`,
      body: input.note || 'It is a draft again.',
      targetPath: recordPath(studio.id, 'marketingPieces', piece.id),
    });
  });
}

export function markPiecePublished(context: StudioContext, input: PieceRef) {
  return getFirestore().runTransaction(async (transaction) => {
    const { piece, ref } = await requireOwnPiece({ ...context, transaction }, input);
    if (piece.state === 'draft')
      throw new Refusal('failed-precondition', 'A studio owner has to approve this piece first.');
    transaction.update(ref, { state: 'published', ...touched() });
  });
}
