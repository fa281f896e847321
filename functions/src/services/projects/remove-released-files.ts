import { Timestamp } from 'firebase-admin/firestore';

import type { CollectionName } from '@domain/collections';
import { filePaths, releasedFiles } from '@domain/rules/files';
import { UNDO_WINDOW_MS } from '@domain/rules/undo';
import type { Studio } from '@domain/schemas/studio';
import type { Ports } from '@server/ports/ports';
import { findRecord, listRecords, studioRef } from '@server/services/store/records';

/** Longer than a call may run, so that an Undo at the last moment still finds its files. */
const MARGIN_MS = 10 * 60_000;

/** Removes the files that actions have left on no record, once Undo can no longer bring them back. */
export async function removeReleasedFiles({ media, now }: Ports, studio: Studio) {
  if (!media) return;
  const cursor = studioRef(studio.id).collection('chores').doc('releasedFiles');
  const fromMs: number = (await cursor.get()).get('throughMs') ?? 0;
  const throughMs = now() - UNDO_WINDOW_MS - MARGIN_MS;

  const actions = await listRecords({ studio }, 'actions', (query) =>
    query
      .where('updatedAt', '>', Timestamp.fromMillis(fromMs))
      .where('updatedAt', '<=', Timestamp.fromMillis(throughMs)),
  );
  for (const { collection, id, paths } of actions.flatMap(releasedFiles)) {
    const held = filePaths(await findRecord({ studio }, collection as CollectionName, id));
    await Promise.all(
      paths.filter((path) => !held.includes(path)).map((path) => media.remove(path)),
    );
  }
  if (actions.length > 0) await cursor.set({ throughMs });
}
