import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { recordPath } from '@domain/contracts/paths';
import { sortMentioned } from '@domain/rules/mentions';
import { previewOf } from '@domain/rules/message-text';
import type { Conversation, Message } from '@domain/schemas/conversations';
import type { Member } from '@domain/schemas/studio';
import { notify } from '@server/services/notifications/notify';
import { collectionRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

async function shareActions(
  batch: WriteBatch,
  studioId: string,
  conversationId: string,
  joining: Member[],
) {
  const { docs } = await collectionRef(studioId, 'actions')
    .where('conversationId', '==', conversationId)
    .select('ownersOnly')
    .get();

  for (const action of docs) {
    const ids = joining
      .filter(({ role }) => role === 'owner' || !action.get('ownersOnly'))
      .map(({ id }) => id);
    if (ids.length > 0)
      batch.update(action.ref, { readerIds: FieldValue.arrayUnion(...ids), ...touched() });
  }
}

/** Tells the colleagues whom a message mentions, once. Returns the new participants, if any join. */
export async function bringInMentioned(
  batch: WriteBatch,
  context: StudioContext,
  conversation: Conversation,
  message: Message,
) {
  const { studio, me, members } = context;
  const { told, joining, refused } = sortMentioned(conversation, message, members);
  if (told.length + refused.length === 0) return null;

  // A message never changes, so the mark that it was handled lies beside it.
  const mark = collectionRef(studio.id, 'conversations').doc(
    `${conversation.id}/admissions/${message.id}`,
  );
  if ((await mark.get()).exists) return null;
  batch.create(mark, touched());

  const targetPath = recordPath(studio.id, 'conversations', conversation.id);
  notify(
    batch,
    context,
    told.map(({ id }) => id),
    {
      type: 'mention',
      title: `${me.name} mentioned you`,
      body: previewOf(message),
      targetPath,
      ownersOnly: conversation.ownersOnly,
    },
  );
  for (const { name } of refused) {
    notify(batch, context, [me.id], {
      type: 'alert',
      title: `${name} was not added`,
      body: 'That conversation holds finance figures, so only studio owners can join it.',
      targetPath,
    });
  }
  if (joining.length === 0) return null;

  await shareActions(batch, studio.id, conversation.id, joining);
  return { participantIds: [...conversation.participantIds, ...joining.map(({ id }) => id)] };
}
