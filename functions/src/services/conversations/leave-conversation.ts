import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { requireConversation } from '@server/services/conversations/require-conversation';
import { collectionRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function leaveConversation(
  context: StudioContext,
  { conversationId }: { conversationId: string },
) {
  const { studio, me } = context;
  const { createdBy } = await requireConversation(context, conversationId);
  if (createdBy === me.id)
    throw new Refusal('failed-precondition', 'You started this conversation. Delete it instead.');

  await collectionRef(studio.id, 'conversations')
    .doc(conversationId)
    .update({ participantIds: FieldValue.arrayRemove(me.id), ...touched() });
}
