import { getFirestore } from 'firebase-admin/firestore';

import { specOf } from '@domain/collections';
import { studioPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { INHERITED_COLLECTIONS } from '@domain/rules/membership';
import { countOf, joinFacts } from '@domain/rules/words';
import type { Member } from '@domain/schemas/studio';
import { notify } from '@server/services/notifications/notify';
import { drainQuery } from '@server/services/store/drain-query';
import { collectionRef } from '@server/services/store/records';
import { findActiveMember, type StudioContext } from '@server/services/studio/context';

/** Gives a leaver's records to the chosen heir, or else to a studio owner. `createdBy` stays. */
export async function inheritRecords(
  context: Omit<StudioContext, 'me'>,
  leaver: Member,
  heirId: string | null,
) {
  const { studio, members } = context;
  const ownerId = findActiveMember(members, heirId ?? '')?.id ?? studioOwnerIds(members)[0];
  if (!ownerId) throw new Error(`The studio ${studio.id} has no owner`);

  const counts = await Promise.all(
    INHERITED_COLLECTIONS.map(async (name) => {
      const theirs = collectionRef(studio.id, name).where('ownerId', '==', leaver.id);
      const count = await drainQuery(theirs, { ownerId });
      return count > 0 && countOf(count, specOf(name).noun);
    }),
  );
  if (!counts.some(Boolean)) return;

  const batch = getFirestore().batch();
  notify(batch, context, [ownerId], {
    type: 'assigned',
    title: `${leaver.name}'s records are now yours`,
    body: joinFacts(...counts),
    targetPath: studioPath(studio.id, 'crm/hand-over'),
  });
  await batch.commit();
}
