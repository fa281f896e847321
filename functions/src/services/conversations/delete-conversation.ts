import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import type { Ports } from '@server/ports/ports';
import { requireConversation } from '@server/services/conversations/require-conversation';
import { collectionRef, type Scope, tombstone, toRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** Removes the messages and their files. The conversation goes last, so a failure can be tried again. */
export async function eraseConversation({ studio, ports }: Scope & { ports: Ports }, id: string) {
  const ref = collectionRef(studio.id, 'conversations').doc(id);
  const withFiles = await collectionRef(studio.id, 'messages', id)
    .where('attachments', '!=', [])
    .get();
  const files = withFiles.docs.flatMap((stored) => toRecord('messages', stored)?.attachments ?? []);

  await Promise.all(files.map(({ path }) => ports.media?.remove(path)));
  for (const held of await ref.listCollections()) await getFirestore().recursiveDelete(held);
  await ref.set(tombstone());
}

export async function deleteConversation(
  context: StudioContext,
  { conversationId }: { conversationId: string },
) {
  const { createdBy } = await requireConversation(context, conversationId);
  if (createdBy !== context.me.id)
    throw new Refusal('permission-denied', 'Only whoever started a conversation can delete it.');
  await eraseConversation(context, conversationId);
}
