import type { DecodedIdToken } from 'firebase-admin/auth';

import { Refusal } from '@domain/contracts/errors';
import { type Member, type Studio, studioSchema } from '@domain/schemas/studio';
import { readStored } from '@domain/stored-record';
import type { Ports } from '@server/ports/ports';
import { listRecords, studioRef } from '@server/services/store/records';

export type UserContext = { ports: Ports; token: DecodedIdToken };

/** Work done for `me`, an active member. `members` includes leavers. */
export type StudioContext = { ports: Ports; studio: Studio; me: Member; members: Member[] };

export async function loadStudio(studioId: string) {
  const [document, members] = await Promise.all([
    studioRef(studioId).get(),
    listRecords({ studio: { id: studioId } }, 'members'),
  ]);
  return { studio: readStored(studioSchema, document), members };
}

export function findActiveMember(members: Member[], userId: string) {
  return members.find((member) => member.id === userId && member.active);
}

export function requireActiveMember(members: Member[], userId: string) {
  const member = findActiveMember(members, userId);
  if (!member) throw new Refusal('not-found', 'That person is not in the studio.');
  return member;
}

export async function loadStudioContext(
  ports: Ports,
  studioId: string,
  userId: string,
): Promise<StudioContext> {
  const { studio, members } = await loadStudio(studioId);
  const me = findActiveMember(members, userId);
  if (!studio || !me)
    throw new Refusal('permission-denied', 'You are not a member of this studio.');
  return { ports, studio, me, members };
}

export function requireStudioOwner(member: Member) {
  if (member.role !== 'owner')
    throw new Refusal('permission-denied', 'Only studio owners can do this.');
}
