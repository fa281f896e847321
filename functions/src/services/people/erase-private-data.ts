import { getFirestore } from 'firebase-admin/firestore';

import type { Ports } from '@server/ports/ports';
import {
  collectionRef,
  findRecord,
  listRecords,
  toRecord,
  touched,
} from '@server/services/store/records';

async function eraseConversation({ media }: Ports, studioId: string, id: string) {
  for (const document of (await collectionRef(studioId, 'messages', id).get()).docs) {
    const { attachments = [] } = toRecord('messages', document) ?? {};
    for (const { path } of attachments) await media?.remove(path);
  }
  await getFirestore().recursiveDelete(collectionRef(studioId, 'conversations').doc(id));
}

/** Removes a leaver's address and the conversations that were theirs alone. Their name stays on their work. */
export async function erasePrivateData(ports: Ports, studioId: string, userId: string) {
  const scope = { studio: { id: studioId } };
  if (!(await findRecord(scope, 'members', userId))) return;

  const started = await listRecords(scope, 'conversations', (query) =>
    query.where('createdBy', '==', userId),
  );
  for (const { id, participantIds } of started) {
    if (participantIds.every((participantId) => participantId === userId))
      await eraseConversation(ports, studioId, id);
  }
  await collectionRef(studioId, 'members')
    .doc(userId)
    .update({ email: '', ...touched() });
}
