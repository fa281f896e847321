import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { followUp, noteFollowUp } from '@server/services/people/follow-ups';
import { profileRef } from '@server/services/people/profiles';
import { collectionRef, listRecords, studioRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** Ends everyone's access in one write, then removes the records and files. */
export async function deleteStudio({ studio, ports }: StudioContext, { name }: { name: string }) {
  if (name !== studio.name)
    throw new Refusal('invalid-argument', "That is not the studio's name. Nothing was deleted.");

  const work = { studioId: studio.id, userId: null, heirId: null };
  await getFirestore().runTransaction(async (transaction) => {
    const members = await listRecords({ studio, transaction }, 'members');
    for (const { id } of members.filter((member) => member.active)) {
      transaction.delete(collectionRef(studio.id, 'members').doc(id));
      transaction.update(profileRef(id), {
        studioIds: FieldValue.arrayRemove(studio.id),
        ...touched(),
      });
    }
    transaction.delete(studioRef(studio.id));
    noteFollowUp(transaction, ports, work);
  });
  await followUp(ports, work);
}
