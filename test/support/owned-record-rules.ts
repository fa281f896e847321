import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { dbOf, isAllowed, ownedBy, plant, plantStudio, touched, whoCan } from '@test/support/rules';

const MEMBERS = ['author', 'colleague', 'studioOwner'];

/**
 * What holds for every collection that members read and a record's owner writes. `good` and `bad`
 * are changes to `record`, and each must get the same verdict from the rules and from `schema`.
 * `record` may be a function of the studio's path and the writer, for one that holds a file.
 */
export function describeOwnedRecords(name, { schema, record, good, bad }) {
  describe(name, () => {
    let studio, path;
    const fieldsOf = (user) => (typeof record === 'function' ? record(studio, user) : record);
    const create = (fields) =>
      isAllowed(
        addDoc(collection(dbOf('author'), path), {
          ...fieldsOf('author'),
          ...ownedBy('author'),
          ...fields,
        }),
      );
    const update = (fields) =>
      isAllowed(updateDoc(doc(dbOf('author'), path, 'one'), { ...touched(), ...fields }));

    beforeAll(async () => {
      studio = await plantStudio();
      path = `${studio}/${name}`;
      await plant({
        [`${path}/one`]: { ...fieldsOf('author'), ...ownedBy('author') },
        [`${path}/left`]: { ...fieldsOf('leaver'), ...ownedBy('leaver') },
        [`${path}/gone`]: { deleted: true, ...touched() },
      });
    });

    test('only active members read', async () => {
      expect(await whoCan((db) => getDoc(doc(db, path, 'one')))).toEqual(MEMBERS);
      expect(await whoCan((db) => getDocs(collection(db, path)))).toEqual(MEMBERS);
    });

    test('members create, and only as themselves', async () => {
      expect(
        await whoCan((db, user) =>
          addDoc(collection(db, path), { ...fieldsOf(user), ...ownedBy(user) }),
        ),
      ).toEqual(MEMBERS);
      expect(
        await whoCan((db, user) =>
          addDoc(collection(db, path), { ...fieldsOf(user), ...ownedBy('author') }),
        ),
      ).toEqual(['author']);
    });

    test('only the record owner edits, while still a member', async () => {
      expect(
        await whoCan((db) => updateDoc(doc(db, path, 'one'), { ...good[0], ...touched() })),
      ).toEqual(['author']);
      expect(
        await whoCan((db) => updateDoc(doc(db, path, 'left'), { ...good[0], ...touched() })),
      ).toEqual([]);
    });

    test('nobody deletes a record, overwrites it as their own or revives a tombstone', async () => {
      expect(await whoCan((db) => deleteDoc(doc(db, path, 'one')))).toEqual([]);
      for (const id of ['one', 'gone']) {
        expect(
          await whoCan((db, user) =>
            setDoc(doc(db, path, id), { ...fieldsOf(user), ...ownedBy(user) }),
          ),
        ).toEqual([]);
      }
    });

    test.each([
      { ownerId: 'colleague' },
      { createdBy: 'colleague' },
      { createdAt: Timestamp.fromMillis(0) },
      { updatedAt: Timestamp.fromMillis(0) },
      { deleted: true },
      { surprise: 1 },
    ])('refuses %j', async (fields) =>
      expect([await create(fields), await update(fields)]).toEqual([false, false]),
    );

    test.each([...good.map((fields) => [true, fields]), ...bad.map((fields) => [false, fields])])(
      'rules and schema both say %s to %o',
      async (verdict, fields) => {
        const fitsSchema = schema.safeParse({ ...fieldsOf('author'), ...fields }).success;
        expect([fitsSchema, await create(fields), await update(fields)]).toEqual([
          verdict,
          verdict,
          verdict,
        ]);
      },
    );
  });
}
