import { Refusal } from '@domain/contracts/errors';
import { findRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** A conversation that the caller is in. Any other is refused as if it did not exist. */
export async function requireConversation(context: StudioContext, id: string) {
  const { me } = context;
  const conversation = await findRecord(context, 'conversations', id);
  const isBarred = conversation?.ownersOnly && me.role !== 'owner';
  if (!conversation?.participantIds.includes(me.id) || isBarred)
    throw new Refusal('not-found', 'That conversation no longer exists.');
  return conversation;
}
