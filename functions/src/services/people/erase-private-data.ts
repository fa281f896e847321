import type { Ports } from '@server/ports/ports';
import { eraseConversation } from '@server/services/conversations/delete-conversation';
import { drainQuery } from '@server/services/store/drain-query';
import { collectionRef, findRecord, listRecords, touched } from '@server/services/store/records';

/** Removes a leaver's address and whatever was theirs alone. Their name stays on their work. */
export async function erasePrivateData(ports: Ports, studioId: string, userId: string) {
  const scope = { studio: { id: studioId }, ports };
  if (!(await findRecord(scope, 'members', userId))) return;

  const started = await listRecords(scope, 'conversations', (query) =>
    query.where('createdBy', '==', userId),
  );
  for (const { id, participantIds } of started) {
    if (participantIds.every((participantId) => participantId === userId))
      await eraseConversation(scope, id);
  }
  for (const name of ['notifications', 'lessonProgress'] as const)
    await drainQuery(collectionRef(studioId, name).where('userId', '==', userId), 'delete');
  await collectionRef(studioId, 'members')
    .doc(userId)
    .update({ email: '', ...touched() });
}
