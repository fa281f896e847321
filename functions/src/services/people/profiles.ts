import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { userSchema } from '@domain/schemas/studio';
import { readStored } from '@domain/stored-record';
import { requireVerifiedEmail } from '@server/services/people/addresses';
import { collectionRef, created, touched } from '@server/services/store/records';
import type { UserContext } from '@server/services/studio/context';

export function profileRef(userId: string) {
  return getFirestore().doc(`users/${userId}`);
}

async function findProfile(transaction: Transaction, userId: string) {
  return readStored(userSchema, await transaction.get(profileRef(userId)));
}

export async function requireProfile(transaction: Transaction, userId: string) {
  const profile = await findProfile(transaction, userId);
  if (!profile) throw new Refusal('failed-precondition', 'Enter your name first.');
  return profile;
}

export async function saveProfile(context: UserContext, { displayName }: { displayName: string }) {
  const email = await requireVerifiedEmail(context);
  const ref = profileRef(context.token.uid);

  await getFirestore().runTransaction(async (transaction) => {
    const profile = await findProfile(transaction, ref.id);
    const rest = profile
      ? touched()
      : { studioIds: [], voiceOn: true, ...created(context.ports.now()) };
    transaction.set(ref, { email, displayName, ...rest }, { merge: true });

    for (const studioId of profile?.studioIds ?? []) {
      const membership = collectionRef(studioId, 'members').doc(ref.id);
      transaction.update(membership, { name: displayName, email, ...touched() });
    }
  });
}
