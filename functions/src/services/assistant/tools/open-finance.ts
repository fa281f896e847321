import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { studioOwnerIds } from '@domain/rules/approval';
import type { Turn } from '@server/services/assistant/turn';
import { collectionRef, listRecords, requireRecord, touched } from '@server/services/store/records';

/** Closes the conversation to everybody but studio owners, or refuses. Comes before any figure. */
export async function openFinance({ studio, me, conversation, draft }: Turn) {
  if (draft.holdsFinance) return;
  if (me.role !== 'owner')
    throw new Refusal('permission-denied', 'Finance is for studio owners only.');

  await getFirestore().runTransaction(async (transaction) => {
    const scope = { studio, transaction };
    const { participantIds, ownersOnly } = await requireRecord(
      scope,
      'conversations',
      conversation.id,
    );
    const ownerIds = studioOwnerIds(await listRecords(scope, 'members'));
    if (!participantIds.every((id) => ownerIds.includes(id))) {
      throw new Refusal(
        'permission-denied',
        'Finance is for studio owners only, and not everybody here is one. Ask me in a new conversation.',
      );
    }

    const ref = collectionRef(studio.id, 'conversations').doc(conversation.id);
    if (!ownersOnly) transaction.update(ref, { ownersOnly: true, ...touched() });
  });
  draft.holdsFinance = true;
}
