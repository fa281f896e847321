import { FieldPath, type Query } from 'firebase-admin/firestore';

import { type CollectionName, type RecordOf, specOf } from '@domain/collections';
import type { ArchiveCursor } from '@domain/contracts/archive';
import { collectionRef, toRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

const READ_BATCH_SIZE = 300;

/** Narrows a collection as the security rules do for a studio owner. */
function readableQuery({ studio, me }: StudioContext, name: CollectionName) {
  const all = collectionRef(studio.id, name);
  return {
    members: all,
    studioOwners: all,
    selfAndStudioOwners: all,
    self: all.where('userId', '==', me.id),
    listed: all.where(
      name === 'conversations' ? 'participantIds' : 'readerIds',
      'array-contains',
      me.id,
    ),
  }[specOf(name).readers];
}

async function* walk<N extends CollectionName>(name: N, query: Query, afterId?: string) {
  const batch = query.orderBy(FieldPath.documentId()).limit(READ_BATCH_SIZE);
  let lastId = afterId;
  do {
    const { docs } = await (lastId ? batch.startAfter(lastId) : batch).get();
    for (const document of docs) {
      const record = toRecord(name, document);
      if (record) yield record;
    }
    lastId = docs[READ_BATCH_SIZE - 1]?.id;
  } while (lastId);
}

/** Every record that this owner could open in the app, in a fixed order. */
export async function* readableRecords<N extends CollectionName>(
  context: StudioContext,
  name: N,
  after: ArchiveCursor | null,
): AsyncGenerator<{ parentId: string | null; record: RecordOf<N> }> {
  const parent = specOf(name).parent as CollectionName | undefined;
  if (!parent) {
    for await (const record of walk(name, readableQuery(context, name), after?.id))
      yield { parentId: null, record };
    return;
  }

  // The cursor comes from the client, so it only skips parents and never names one to read.
  for await (const { id: parentId } of walk(parent, readableQuery(context, parent))) {
    if (parentId < (after?.parentId ?? '')) continue;
    const children = collectionRef(context.studio.id, name, parentId);
    for await (const record of walk(
      name,
      children,
      parentId === after?.parentId ? after.id : undefined,
    ))
      yield { parentId, record };
  }
}
