import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import type { Studio, StudioFields } from '@domain/schemas/studio';
import { DEFAULT_STYLE_PROFILE } from '@domain/schemas/style-profile';
import { FORMAT_VERSION } from '@domain/stored-record';
import { addMembership } from '@server/services/people/add-membership';
import { addressRef, requireVerifiedEmail } from '@server/services/people/addresses';
import { profileRef, requireProfile } from '@server/services/people/profiles';
import { collectionRef, created, studioRef } from '@server/services/store/records';
import type { UserContext } from '@server/services/studio/context';

/** For the first studio that an email address creates. */
const WELCOME_CREDITS = 100;

const NEW_STUDIO = {
  autonomy: 'ask_sensitive',
  mailAllowed: false,
  styleProfile: DEFAULT_STYLE_PROFILE,
  showsFirstSteps: true,
  formatVersion: FORMAT_VERSION,
} satisfies Partial<Studio>;

export async function createStudio(
  context: UserContext,
  { requestId, ...fields }: StudioFields & { requestId: string },
) {
  const address = addressRef(await requireVerifiedEmail(context));
  const userId = context.token.uid;
  const request = profileRef(userId).collection('studioRequests').doc(requestId);
  const studioId = getFirestore().collection('studios').doc().id;
  const nowMs = context.ports.now();

  return getFirestore().runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, userId);
    const [earlier, welcomed] = await transaction.getAll(request, address);
    if (earlier?.exists) return { studioId: String(earlier.get('studioId')) };

    const creditBalance = welcomed?.exists ? 0 : WELCOME_CREDITS;
    addMembership(transaction, { studioId, profile, role: 'owner', nowMs });
    transaction.create(request, { studioId });
    transaction.create(studioRef(studioId), {
      ...NEW_STUDIO,
      ...fields,
      creditBalance,
      epoch: randomUUID(),
      ...created(nowMs),
    });
    if (creditBalance > 0) {
      transaction.create(address, { welcomedAt: nowMs });
      transaction.create(collectionRef(studioId, 'creditEntries').doc('welcome'), {
        delta: creditBalance,
        reason: 'Welcome credits',
        refId: '',
        userId: null,
        ...created(nowMs),
      });
    }
    return { studioId };
  });
}
