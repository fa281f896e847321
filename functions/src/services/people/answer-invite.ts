import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { studioPath } from '@domain/contracts/paths';
import type { WaitingInvite } from '@domain/contracts/people';
import { studioOwnerIds } from '@domain/rules/approval';
import { isInviteOpen } from '@domain/rules/membership';
import { notify } from '@server/services/notifications/notify';
import { addMembership } from '@server/services/people/add-membership';
import { requireVerifiedEmail } from '@server/services/people/addresses';
import { requireProfile } from '@server/services/people/profiles';
import { inviteRef, requireRoom } from '@server/services/people/send-invite';
import { listRecords, toRecord } from '@server/services/store/records';
import { findActiveMember, loadStudio, type UserContext } from '@server/services/studio/context';

type StudioRef = { studioId: string };

const MAX_LISTED = 20;

export async function listMyInvites(context: UserContext): Promise<WaitingInvite[]> {
  const { docs } = await getFirestore()
    .collectionGroup('invites')
    .where('email', '==', await requireVerifiedEmail(context))
    .where('expiresAt', '>', context.ports.now())
    .orderBy('expiresAt', 'desc')
    .limit(MAX_LISTED)
    .get();

  const described = docs.map(async (document) => {
    const invite = toRecord('invites', document);
    const { studio, members } = await loadStudio(String(document.ref.parent.parent?.id));
    const inviter = invite && findActiveMember(members, invite.invitedBy);
    if (!studio || !inviter) return [];
    return {
      studioId: studio.id,
      studioName: studio.name,
      inviterName: inviter.name,
      role: invite.role,
    };
  });
  return (await Promise.all(described)).flat();
}

export async function acceptInvite(context: UserContext, { studioId }: StudioRef) {
  const { ports, token } = context;
  const email = await requireVerifiedEmail(context);
  const ref = inviteRef(studioId, email);
  const studio = { id: studioId };

  await getFirestore().runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, token.uid);
    if (profile.studioIds.includes(studioId)) return;

    const invite = toRecord('invites', await transaction.get(ref));
    const members = invite ? await listRecords({ studio, transaction }, 'members') : [];
    const ownerIds = studioOwnerIds(members);
    if (!invite || !isInviteOpen(invite, ports.now()) || !ownerIds.includes(invite.invitedBy)) {
      throw new Refusal(
        'not-found',
        'This invite has expired or was revoked. Ask your studio owner for an invite.',
      );
    }
    requireRoom(members);

    transaction.delete(ref);
    addMembership(transaction, {
      studioId,
      profile: { ...profile, email },
      role: invite.role,
      nowMs: ports.now(),
    });
    notify(transaction, { studio, ports }, ownerIds, {
      type: 'changed',
      title: `${profile.displayName} joined the studio`,
      body: email,
      targetPath: studioPath(studioId, `settings/members/${profile.id}`),
    });
  });
}

export async function declineInvite(context: UserContext, { studioId }: StudioRef) {
  await inviteRef(studioId, await requireVerifiedEmail(context)).delete();
}
