import { getFirestore } from 'firebase-admin/firestore';

import type { CallInput } from '@domain/contracts/calls';
import { Refusal } from '@domain/contracts/errors';
import type { Action } from '@domain/schemas/action';
import { rejectAction } from '@server/services/actions/decide-action';
import { requestAction } from '@server/services/actions/request-action';
import { collectionRef, findRecord, toRecord, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

function alreadyDecided() {
  return new Refusal('failed-precondition', 'This mail has already been decided.');
}

/** Where the card stands in a conversation, if the assistant made it. */
function placeOf({ conversationId, messageId, readerIds }: Action) {
  if (!conversationId || !messageId) return undefined;
  return { conversationId, messageId, participantIds: readerIds, inBulk: false };
}

async function replaceCard({ studio }: StudioContext, earlier: Action, actionId: string) {
  const place = placeOf(earlier);
  if (!place) return;

  const ref = collectionRef(studio.id, 'messages', place.conversationId).doc(place.messageId);
  await getFirestore().runTransaction(async (transaction) => {
    const reply = toRecord('messages', await transaction.get(ref));
    const actionIds = reply?.actionIds.map((id) => (id === earlier.id ? actionId : id));
    if (actionIds) transaction.update(ref, { actionIds, ...touched() });
  });
}

/** An approval is of exact words, so new words are a new proposal, in the name of who wrote them. */
export async function reviseMail(
  context: StudioContext,
  { actionId, requestId, subject, body }: CallInput<'reviseMail'>,
) {
  const [earlier, repeated] = await Promise.all([
    findRecord(context, 'actions', actionId),
    findRecord(context, 'actions', requestId),
  ]);
  if (!earlier?.mail || ![earlier.requesterId, ...earlier.approverIds].includes(context.me.id)) {
    throw new Refusal('not-found', 'That mail does not exist, or is not yours to edit.');
  }
  if (earlier.state !== 'proposed' && !repeated) throw alreadyDecided();

  const revised = await requestAction(context, {
    requestId,
    kind: earlier.kind,
    payload: { ...earlier.payload, subject, body },
    assistant: placeOf(earlier),
  });
  // Somebody may have approved the first wording meanwhile, and the client must not get both.
  if ((await rejectAction(context, { actionId })).state !== 'rejected') {
    await rejectAction(context, { actionId: revised.id });
    throw alreadyDecided();
  }

  await replaceCard(context, earlier, revised.id);
  return { actionId: revised.id };
}
