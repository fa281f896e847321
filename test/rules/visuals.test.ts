import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { plant, plantStudio, stamped, touched, whoCan } from '@test/support/rules';

test('members read assets, and no client writes one, not even its maker', async () => {
  const assets = `${await plantStudio()}/assets`;
  const job = { kind: 'render', state: 'queued', creditCost: 5 };
  await plant({ [`${assets}/hall`]: { ...job, createdBy: 'author' } });

  expect(await whoCan((db) => getDocs(collection(db, assets)))).toEqual([
    'author',
    'colleague',
    'studioOwner',
  ]);
  expect(
    await whoCan((db, user) =>
      setDoc(doc(db, assets, 'free'), { ...job, createdBy: user, ...stamped() }),
    ),
  ).toEqual([]);
  expect(
    await whoCan((db) => updateDoc(doc(db, assets, 'hall'), { state: 'failed', ...touched() })),
  ).toEqual([]);
  expect(await whoCan((db) => deleteDoc(doc(db, assets, 'hall')))).toEqual([]);
});
