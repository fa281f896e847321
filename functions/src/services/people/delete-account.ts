import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { RECENT_SIGN_IN_MS } from '@domain/limits/people';
import { isLastOwner, lastOwnerMessage } from '@domain/rules/membership';
import { userSchema } from '@domain/schemas/studio';
import { readStored } from '@domain/stored-record';
import { leaveStudio } from '@server/services/people/change-membership';
import { erasePrivateData } from '@server/services/people/erase-private-data';
import { profileRef } from '@server/services/people/profiles';
import { loadStudioContext, type UserContext } from '@server/services/studio/context';

/** The sign-in goes last, so that after a failure the user can try again. */
export async function deleteAccount({ ports, token }: UserContext) {
  if (ports.now() - token.auth_time * 1000 > RECENT_SIGN_IN_MS)
    throw new Refusal('failed-precondition', 'Sign in again to delete your account.');

  const ref = profileRef(token.uid);
  const { studioIds = [], formerStudioIds = [] } = readStored(userSchema, await ref.get()) ?? {};
  const memberships = await Promise.all(
    studioIds.map((id) => loadStudioContext(ports, id, ref.id)),
  );
  const ownedAlone = memberships.find(({ members }) => isLastOwner(members, ref.id));
  if (ownedAlone)
    throw new Refusal('failed-precondition', lastOwnerMessage(ownedAlone.studio.name));

  for (const membership of memberships) await leaveStudio(membership, {});
  for (const studioId of new Set([...studioIds, ...formerStudioIds]))
    await erasePrivateData(ports, studioId, ref.id);
  await getFirestore().recursiveDelete(ref);
  await getAuth().deleteUser(ref.id);
}
