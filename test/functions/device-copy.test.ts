import { connectAuthEmulator } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  setLogLevel,
} from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { provideServices } from '@/services/app-services';
import { signInWithEmail } from '@/services/auth/email-sign-in';
import { syncCollection } from '@/services/copy/sync-collection';
import { takeCursor } from '@/services/copy/sync-cursor';
import { firebase } from '@/services/firebase/client';
import { updateDocument } from '@/services/records/write-record';
import { PROJECT_ID } from '@dev/ports';
import { collectionRef } from '@server/services/store/records';
import { ports } from '@test/support/backend';
import { createStudio } from '@test/support/studio';

vi.mock('@/services/firebase/auth-persistence', () => ({ authPersistence: () => [] }));

const MINUTE_MS = 60_000;
let studio;

beforeAll(async () => {
  setLogLevel('silent');
  provideServices({
    firebase: { options: { projectId: PROJECT_ID, apiKey: 'local' } },
    prepareFirebase({ auth, db, liteDb }) {
      connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(db, '127.0.0.1', ports.firestore);
      connectLiteEmulator(liteDb, '127.0.0.1', ports.firestore);
    },
  });
  studio = await createStudio();
  await signInWithEmail(studio.owner);
});

/** Every copy that the sync hands over for saving. */
function sync(name, saved = null) {
  const stopping = new AbortController();
  const copies = [];
  void syncCollection({
    studioId: studio.id,
    name,
    saved,
    signal: stopping.signal,
    onProgress() {},
    onCopy: (copy) => copies.push(copy),
  });
  onTestFinished(() => stopping.abort());
  return {
    copies,
    latest: (field) =>
      copies
        .at(-1)
        ?.records.map((record) => record[field])
        .sort(),
  };
}

test("the cursor is five minutes before the token's issue, whatever the device's clock says", async () => {
  const realNow = Date.now();
  const clock = vi.spyOn(Date, 'now').mockReturnValue(realNow + 30 * MINUTE_MS);
  const cursorMs = await takeCursor().finally(() => clock.mockRestore());

  expect(cursorMs).toBeLessThanOrEqual(realNow - 5 * MINUTE_MS);
  expect(cursorMs).toBeGreaterThan(realNow - 8 * MINUTE_MS);
});

test('a first sync gets every record of a batch that shares one old timestamp', async () => {
  const leads = await studio.addAll(
    'leads',
    Array.from({ length: 230 }, (_, index) => ({ name: `Lead ${index}` })),
  );
  const source = collectionRef(studio.id, 'leads');
  const batch = source.firestore.batch();
  for (const { id } of leads)
    batch.update(source.doc(id), { updatedAt: Timestamp.fromMillis(1000) });
  await batch.commit();

  const { latest } = sync('leads');
  await expect.poll(() => latest('id')).toEqual(leads.map(({ id }) => id).sort());
});

test('a later sync reads only what changed, late commits and deletes included', async () => {
  const [old, late, deleted] = await studio.addAll('contacts', [
    { name: 'Old' },
    { name: 'Late' },
    { name: 'Deleted' },
  ]);
  const source = collectionRef(studio.id, 'contacts');
  await source
    .doc(old.id)
    .update({ name: 'Not read again', updatedAt: Timestamp.fromMillis(1000) });
  await source.doc(late.id).update({ updatedAt: Timestamp.fromMillis(Date.now() - MINUTE_MS) });
  await studio.owner.act('record.delete', { collection: 'contacts', id: deleted.id });

  const { latest } = sync('contacts', { records: [old, deleted], cursorMs: await takeCursor() });
  await expect.poll(() => latest('name')).toEqual(['Late', 'Old']);
  expect(Object.keys((await source.doc(deleted.id).get()).data()).sort()).toEqual([
    'deleted',
    'updatedAt',
  ]);
});

test('a burst larger than the listener takes arrives whole, at a start and while listening', async () => {
  const addBurst = () =>
    studio.addAll(
      'projects',
      Array.from({ length: 210 }, (_, index) => ({ name: `Plot ${index}` })),
    );
  await addBurst();

  const { copies, latest } = sync('projects', { records: [], cursorMs: await takeCursor() });
  await expect.poll(() => copies[0]?.records.length).toBe(210);
  await addBurst();
  await expect.poll(() => latest('id')).toHaveLength(420);
});

test("one's own edit never drops the record, and a refused one is never stored", async () => {
  const deal = await studio.add('deals', { title: 'First' });
  const path = `studios/${studio.id}/deals/${deal.id}`;
  const { copies, latest } = sync('deals');
  await expect.poll(() => latest('title')).toEqual(['First']);

  await expect(updateDocument(path, { title: 'Refused', value: -1 })).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await updateDocument(path, { title: 'Second' });
  await expect.poll(() => latest('title')).toEqual(['Second']);
  expect(new Set(copies.map(({ records }) => records[0]?.title))).toEqual(
    new Set(['First', 'Second']),
  );
});

test('the cursor does not move until the server has answered', async () => {
  await studio.add('deadlines', { title: 'Missed while offline', dueAt: '2027-05-01' });
  await disableNetwork(firebase().db);
  const { copies, latest } = sync('deadlines', { records: [], cursorMs: 1 });
  await new Promise((resolve) => setTimeout(resolve, 300));
  expect(copies).toEqual([]);

  await enableNetwork(firebase().db);
  await expect.poll(() => latest('title')).toEqual(['Missed while offline']);
  expect(copies[0].records).toHaveLength(1);
});
