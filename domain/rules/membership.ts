import { COLLECTION_NAMES, specOf } from '@domain/collections';
import { INVITE_VALID_DAYS } from '@domain/limits/people';
import { studioOwnerIds } from '@domain/rules/approval';
import type { Member } from '@domain/schemas/studio';

const INVITE_VALID_MS = INVITE_VALID_DAYS * 86_400_000;

/** The shared records that have an owner. Hours are not shared, so they stay with whoever worked them. */
export const INHERITED_COLLECTIONS = COLLECTION_NAMES.filter((name) => {
  const { readers, schema } = specOf(name);
  return readers === 'members' && 'shape' in schema && 'ownerId' in (schema.shape as object);
});

export function isLastOwner(members: readonly Member[], userId: string) {
  const ownerIds = studioOwnerIds(members);
  return ownerIds.length === 1 && ownerIds[0] === userId;
}

export function lastOwnerMessage(studioName: string) {
  return `You are the only owner of ${studioName}. Make someone else an owner first, or delete the studio.`;
}

export function inviteExpiry(sentAtMs: number) {
  return sentAtMs + INVITE_VALID_MS;
}

export function isInviteOpen(invite: { expiresAt: number }, nowMs: number) {
  return nowMs < invite.expiresAt;
}
