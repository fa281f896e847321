import { getFirestore } from 'firebase-admin/firestore';

import type { ActionOutcome } from '@domain/contracts/core';
import { Refusal } from '@domain/contracts/errors';
import { recordPath } from '@domain/contracts/paths';
import { studioOwnerIds } from '@domain/rules/approval';
import { joinFacts } from '@domain/rules/words';
import { executePlan, outcomeOf } from '@server/services/actions/execute-plan';
import { planAction } from '@server/services/actions/plan-action';
import { notify } from '@server/services/notifications/notify';
import { collectionRef, created, findRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

type ActionRequest = {
  /** Becomes the action's id, so a repeated request acts once. */
  requestId: string;
  kind: string;
  payload: unknown;
  /** Present where the assistant asks on someone's behalf. */
  assistant?: {
    conversationId: string;
    messageId: string;
    participantIds: string[];
    inBulk: boolean;
  };
};

/** `isRepeat` tells the assistant that an earlier attempt at its reply made this action. */
export type RequestOutcome = ActionOutcome & { isRepeat?: boolean };

/** The one way in for screens and the assistant: runs the action, or leaves it waiting for approval. */
export function requestAction(
  context: StudioContext,
  { requestId, kind, payload, assistant }: ActionRequest,
): Promise<RequestOutcome> {
  const { studio, me, members, ports } = context;

  return getFirestore().runTransaction(async (transaction) => {
    const planContext = { ...context, transaction, actionId: requestId };
    const earlier = await findRecord(planContext, 'actions', requestId);
    if (earlier?.requesterId === me.id && earlier.readerIds.includes(me.id))
      return { ...outcomeOf(earlier), ...(assistant && { isRepeat: true }) };
    if (earlier) throw new Refusal('already-exists', 'That request id is taken.');

    const origin = assistant ? 'assistant' : 'screen';
    const { plan, card, asks } = await planAction(planContext, {
      kind,
      payload,
      origin,
      inBulk: assistant?.inBulk ?? false,
    });

    const recordOwnerIds = card.inversePayload.flatMap((change) => change.ownerId ?? []);
    const involvedIds = new Set([
      me.id,
      ...card.approverIds,
      ...recordOwnerIds,
      ...(assistant?.participantIds ?? []),
    ]);
    const action = {
      ...card,
      ...(asks
        ? { state: 'proposed' as const, undoUntil: null }
        : executePlan(planContext, plan, card.reversible)),
      error: null,
      requesterId: me.id,
      readerIds: [...involvedIds].filter(
        (id) => !card.ownersOnly || studioOwnerIds(members).includes(id),
      ),
      decidedBy: null,
      conversationId: assistant?.conversationId ?? null,
      messageId: assistant?.messageId ?? null,
    };
    transaction.create(collectionRef(studio.id, 'actions').doc(requestId), {
      ...action,
      ...created(ports.now()),
    });

    if (asks) {
      // Someone who asks for many changes at once sees them together, with "Approve all".
      const tellsRequester = assistant && !assistant.inBulk;
      const isOwnToDecide = card.approverIds.every((id) => id === me.id);
      notify(
        transaction,
        context,
        card.approverIds.filter((id) => id !== me.id || tellsRequester),
        {
          type: 'approval_needed',
          title: 'Approval needed',
          body: joinFacts(card.title, !isOwnToDecide && `asked by ${me.name}`),
          targetPath: recordPath(studio.id, 'actions', requestId),
          ownersOnly: card.ownersOnly,
        },
      );
    }
    return outcomeOf({ ...action, id: requestId });
  });
}
