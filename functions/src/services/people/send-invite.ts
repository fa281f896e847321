import { warn } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import { INVITES_PER_SENDER_PER_DAY, MEMBERS_PER_STUDIO_MAX } from '@domain/limits/people';
import { inviteExpiry } from '@domain/rules/membership';
import type { InviteFields } from '@domain/schemas/invite';
import type { Member } from '@domain/schemas/studio';
import { addressRef, digestId } from '@server/services/people/addresses';
import { inviteMail } from '@server/services/people/invite-mail';
import { collectionRef, created } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';

const INVITE_ALLOWANCE = {
  key: 'invite',
  max: INVITES_PER_SENDER_PER_DAY,
  per: 'day',
  refusal: `You have sent your ${INVITES_PER_SENDER_PER_DAY} invites for today. Try again tomorrow.`,
} as const;

export function inviteRef(studioId: string, email: string) {
  return collectionRef(studioId, 'invites').doc(digestId(email));
}

export function requireRoom(members: Member[]) {
  if (members.filter((member) => member.active).length < MEMBERS_PER_STUDIO_MAX) return;
  throw new Refusal(
    'resource-exhausted',
    `A studio can have at most ${MEMBERS_PER_STUDIO_MAX} members.`,
  );
}

/** The invite stands even where its mail does not leave, since the app shows it after sign-in. */
export async function sendInvite(context: StudioContext, { email, role }: InviteFields) {
  const { studio, me, members, ports } = context;
  const member = members.find((other) => other.active && other.email.toLowerCase() === email);
  if (member) throw new Refusal('already-exists', `${member.name} is already in the studio.`);
  requireRoom(members);
  await spendAllowance(context, INVITE_ALLOWANCE, addressRef(me.email));

  await inviteRef(studio.id, email).set({
    email,
    role,
    invitedBy: me.id,
    expiresAt: inviteExpiry(ports.now()),
    ...created(ports.now()),
  });

  if (!ports.mailer) return { isMailed: false };
  try {
    await ports.mailer.send(
      inviteMail({ to: email, inviter: me, studioName: studio.name, appUrl: ports.appUrl }),
    );
    return { isMailed: true };
  } catch (error) {
    warn('Mailing an invite failed', error);
    return { isMailed: false };
  }
}

export async function checkInviteMail({ ports }: StudioContext) {
  if (!ports.mailer)
    throw new Refusal(
      'failed-precondition',
      'Mail is not set up on this server, so tell your colleague yourself. They will find the invite when they sign in with this address.',
    );
}

export async function revokeInvite({ studio }: StudioContext, { inviteId }: { inviteId: string }) {
  await collectionRef(studio.id, 'invites').doc(inviteId).delete();
}
