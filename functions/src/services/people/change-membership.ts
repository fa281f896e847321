import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { studioPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { isLastOwner, lastOwnerMessage } from '@domain/rules/membership';
import type { Member, Role } from '@domain/schemas/studio';
import { notify } from '@server/services/notifications/notify';
import { followUp, noteFollowUp } from '@server/services/people/follow-ups';
import { profileRef } from '@server/services/people/profiles';
import { collectionRef, listRecords, touched } from '@server/services/store/records';
import {
  findActiveMember,
  requireActiveMember,
  type StudioContext,
} from '@server/services/studio/context';

type MembershipChange = {
  userId: string;
  fields: Partial<Pick<Member, 'role' | 'maySendMail' | 'active'>>;
  heirId?: string;
  alongside?: (transaction: Transaction, member: Member, members: Member[]) => void;
};

/** Checks against the members as the transaction reads them, so that two owners cannot both step down. */
async function changeMembership(context: StudioContext, change: MembershipChange) {
  const { studio, me, ports } = context;
  const { userId, fields, heirId = null, alongside } = change;
  const work = { studioId: studio.id, userId, heirId };

  await getFirestore().runTransaction(async (transaction) => {
    const members = await listRecords({ studio, transaction }, 'members');
    const isLeavingByChoice = userId === me.id && fields.active === false;
    if (!isLeavingByChoice && !studioOwnerIds(members).includes(me.id))
      throw new Refusal('permission-denied', 'You are no longer a studio owner.');

    const member = requireActiveMember(members, userId);
    if ((fields.active === false || fields.role === 'member') && isLastOwner(members, userId))
      throw new Refusal('failed-precondition', lastOwnerMessage(studio.name));
    if (heirId && (heirId === userId || !findActiveMember(members, heirId)))
      throw new Refusal('invalid-argument', 'Choose someone who stays to take over the records.');

    transaction.update(collectionRef(studio.id, 'members').doc(userId), {
      ...fields,
      ...touched(),
    });
    alongside?.(transaction, member, members);
    noteFollowUp(transaction, ports, work);
  });
  await followUp(ports, work);
}

export function setRole(context: StudioContext, { userId, role }: { userId: string; role: Role }) {
  const { studio, me } = context;
  return changeMembership(context, {
    userId,
    fields: { role },
    alongside(transaction, member) {
      if (member.role === role || userId === me.id) return;
      notify(transaction, context, [userId], {
        type: 'changed',
        title: `You are now a studio ${role}`,
        body: `${me.name} changed your role.`,
        targetPath: studioPath(studio.id, `settings/members/${userId}`),
      });
    },
  });
}

export function setMaySendMail(
  context: StudioContext,
  { userId, maySendMail }: { userId: string; maySendMail: boolean },
) {
  return changeMembership(context, { userId, fields: { maySendMail } });
}

export function removeMember(
  context: StudioContext,
  { userId, heirId }: { userId: string; heirId?: string },
) {
  const { studio, me } = context;
  return changeMembership(context, {
    userId,
    heirId,
    fields: { active: false },
    alongside(transaction, member, members) {
      transaction.update(profileRef(userId), {
        studioIds: FieldValue.arrayRemove(studio.id),
        formerStudioIds: FieldValue.arrayUnion(studio.id),
        ...touched(),
      });
      const unaware = studioOwnerIds(members).filter((id) => id !== me.id && id !== userId);
      notify(transaction, context, unaware, {
        type: 'changed',
        title: `${member.name} left the studio`,
        body: userId === me.id ? 'They chose to leave.' : `Removed by ${me.name}.`,
        targetPath: studioPath(studio.id, 'settings/members'),
      });
    },
  });
}

/** With no heir, a studio owner takes over the records. */
export function leaveStudio(context: StudioContext, { heirId }: { heirId?: string }) {
  return removeMember(context, { userId: context.me.id, heirId });
}
