import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { mediaPath, recordPath } from '@domain/contracts/paths';
import { APPROVALS_PER_STUDIO_PER_DAY } from '@domain/limits/marketing';
import { filePaths } from '@domain/rules/files';
import { proofOf } from '@domain/rules/marketing';
import type { StoredFile } from '@domain/schemas/fields';
import { contentOf } from '@domain/schemas/marketing';
import { drawPiece } from '@server/services/marketing/draw-piece';
import { layOutPiece } from '@server/services/marketing/lay-out-piece';
import { requireMedia } from '@server/services/media/require-media';
import { notify } from '@server/services/notifications/notify';
import {
  collectionRef,
  findRecord,
  requireRecord,
  type Scope,
  touched,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';

type Approval = { pieceId: string; proof: string };

async function requireAsSeen(context: StudioContext & Scope, { pieceId, proof }: Approval) {
  const piece = await requireRecord(context, 'marketingPieces', pieceId);
  if (proofOf(piece, context.studio) === proof) return piece;
  throw new Refusal(
    'failed-precondition',
    'This piece or the studio style has just changed. Look at it again before you approve.',
  );
}

function storeApproval(context: StudioContext, approval: Approval, files: StoredFile[]) {
  const { studio, me } = context;

  return getFirestore().runTransaction(async (transaction) => {
    const piece = await requireAsSeen({ ...context, transaction }, approval);
    if (piece.state !== 'draft') return;

    transaction.update(collectionRef(studio.id, 'marketingPieces').doc(piece.id), {
      state: 'approved',
      awaitsApproval: false,
      approvedBy: me.id,
      reviewedContent: contentOf(piece),
      files,
      ...touched(),
    });
    if (piece.ownerId !== me.id) {
      notify(transaction, context, [piece.ownerId], {
        type: 'task_done',
        title: `${me.name} approved your ${piece.format}`,
        body: `${piece.title} is ready to publish.`,
        targetPath: recordPath(studio.id, 'marketingPieces', piece.id),
      });
    }
  });
}

/** Drawing takes a while, so the piece is compared with what was seen both before and after. */
export async function approvePiece(context: StudioContext, approval: Approval) {
  const media = requireMedia(context.ports);
  const piece = await requireAsSeen(context, approval);
  if (piece.state !== 'draft') return;

  const scenes = await layOutPiece(context, piece);
  await spendAllowance(context, {
    key: 'marketing-approvals',
    max: APPROVALS_PER_STUDIO_PER_DAY,
    per: 'day',
    refusal: `A studio can approve ${APPROVALS_PER_STUDIO_PER_DAY} pieces a day. Try again tomorrow.`,
  });

  const drawn = (await drawPiece(media, piece, scenes)).map(({ bytes, name, mime }) => {
    // Under no user's prefix, so that no user can replace what was approved.
    const path = mediaPath(context.studio.id, 'marketing', randomUUID(), name);
    return { bytes, file: { path, name, mime, sizeBytes: bytes.length } };
  });
  const files = drawn.map(({ file }) => file);

  try {
    for (const { file, bytes } of drawn) await media.write(file.path, bytes, file.mime);
    await storeApproval(context, approval, files);
  } finally {
    // The record says which files won: these, the earlier ones, or a quicker approver's.
    const kept = filePaths(await findRecord(context, 'marketingPieces', piece.id));
    const unused = [...piece.files, ...files].filter(({ path }) => !kept.includes(path));
    await Promise.all(unused.map(({ path }) => media.remove(path).catch(console.error)));
  }
}
