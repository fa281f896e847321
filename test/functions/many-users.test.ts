import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { PROJECT_ID } from '@dev/ports';
import { requestAction } from '@server/services/actions/request-action';
import { ports } from '@test/support/backend';
import { createPerson, createStudio } from '@test/support/studio';

test('twenty people who write and call at once lose nothing', async () => {
  const studio = await createStudio();
  const people = await Promise.all(
    Array.from({ length: 20 }, (_, index) => createPerson(`Person ${index}`, studio.id)),
  );
  await Promise.all(people.map((person) => studio.join(person)));
  await studio.owner.call('setAcceptsEdits', { acceptsEdits: true });
  const shared = await studio.addAll(
    'contacts',
    people.slice(0, 10).map(({ name }) => ({ name })),
  );

  await Promise.all(
    people.map(async ({ id, name }, index) => {
      const app = initializeApp({ projectId: PROJECT_ID }, id);
      connectFirestoreEmulator(getFirestore(app), '127.0.0.1', ports.firestore, {
        mockUserToken: { sub: id },
      });
      const task = doc(getFirestore(app), `studios/${studio.id}/deadlines/${id}`);
      const now = serverTimestamp();

      await setDoc(task, {
        title: name,
        projectId: null,
        dueAt: '2027-05-01',
        done: false,
        ownerId: id,
        createdBy: id,
        createdAt: now,
        updatedAt: now,
      });
      // Two people edit each contact, a field each.
      const payload = {
        collection: 'contacts',
        id: shared[index % 10].id,
        fields: { [index < 10 ? 'company' : 'notes']: name },
      };
      await requestAction(await studio.contextOf({ id }), {
        requestId: id,
        kind: 'record.update',
        payload,
      });
      await updateDoc(task, { done: true, updatedAt: now });
      await deleteApp(app);
    }),
  );

  expect((await studio.list('deadlines')).filter(({ done }) => done)).toHaveLength(20);
  for (const [index, { id }] of shared.entries()) {
    expect(await studio.get('contacts', id)).toMatchObject({
      company: `Person ${index}`,
      notes: `Person ${index + 10}`,
    });
  }
});
