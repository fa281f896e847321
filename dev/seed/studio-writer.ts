import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { type CollectionName, type RecordOf, specOf } from '@domain/collections';
import { type Member, type Studio, studioSchema } from '@domain/schemas/studio';
import { DEFAULT_STYLE_PROFILE } from '@domain/schemas/style-profile';
import { FORMAT_VERSION } from '@domain/stored-record';
import { collectionRef, created, studioRef } from '@server/services/store/records';

const BATCH_SIZE = 400;

export type Person = { id: string; name: string; email: string; password: string };

/** A verified account with a profile and no studio. */
export async function addPerson(person: Person) {
  const { id, name: displayName, email, password } = person;
  await getAuth().createUser({ uid: id, displayName, email, password, emailVerified: true });
  await getFirestore()
    .doc(`users/${id}`)
    .set({ email, displayName, studioIds: [], voiceOn: true, ...created(Date.now()) });
  return person;
}

/** Writes a studio, and returns the means to fill it. Every record is checked against its schema. */
export async function addStudio(
  fields: Partial<Studio> & Pick<Studio, 'id' | 'name'>,
  defaultOwnerId: string,
) {
  const times = () => ({ createdAt: Date.now(), updatedAt: Date.now() });
  // Given an `updatedAt`, the studio and all its records look as if last written then.
  const written = fields.updatedAt ? { updatedAt: Timestamp.fromMillis(fields.updatedAt) } : {};
  const toStored = ({ id: _id, createdAt, ...rest }: { id: string; createdAt: number }) => ({
    ...rest,
    ...created(createdAt),
    ...written,
  });

  const studio = studioSchema.parse({
    currency: 'GBP',
    timeZone: 'Europe/London',
    autonomy: 'ask_sensitive',
    creditBalance: 0,
    mailAllowed: false,
    styleProfile: DEFAULT_STYLE_PROFILE,
    formatVersion: FORMAT_VERSION,
    epoch: randomUUID(),
    ...times(),
    ...fields,
  });
  await studioRef(studio.id).set(toStored(studio));

  /** Fields that are left out are blank, owned by the default owner, and dated now. */
  async function addAll<N extends CollectionName>(
    name: N,
    rows: Partial<RecordOf<N>>[],
    parentId?: string,
  ) {
    const { schema, editable } = specOf(name);
    const collection = collectionRef(studio.id, name, parentId);
    const records = rows.map((row) => {
      const { ownerId = defaultOwnerId } = row as { ownerId?: string };
      return schema.parse({
        id: collection.doc().id,
        ...editable?.blank(studio),
        ownerId,
        createdBy: ownerId,
        ...times(),
        ...row,
      });
    });

    for (let start = 0; start < records.length; start += BATCH_SIZE) {
      const batch = getFirestore().batch();
      for (const record of records.slice(start, start + BATCH_SIZE))
        batch.set(collection.doc(record.id), toStored(record));
      await batch.commit();
    }
    return records as RecordOf<N>[];
  }

  async function add<N extends CollectionName>(
    name: N,
    row: Partial<RecordOf<N>>,
    parentId?: string,
  ) {
    const [record] = await addAll(name, [row], parentId);
    return record as RecordOf<N>;
  }

  async function join({ id, name, email }: Person, membership: Partial<Member> = {}) {
    const member = await add('members', {
      id,
      name,
      email,
      role: 'member',
      active: true,
      maySendMail: false,
      acceptsEdits: false,
      ...membership,
    });
    if (member.active)
      await getFirestore()
        .doc(`users/${id}`)
        .update({ studioIds: FieldValue.arrayUnion(studio.id) });
    return member;
  }

  return { studio, add, addAll, join };
}

export type StudioWriter = Awaited<ReturnType<typeof addStudio>>;
