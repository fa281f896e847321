import isEqual from 'fast-deep-equal';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { ActionOutcome } from '@domain/contracts/core';
import { Refusal } from '@domain/contracts/errors';
import { recordPath } from '@domain/contracts/paths';
import { joinFacts } from '@domain/rules/words';
import type { Action } from '@domain/schemas/action';
import { executePlan, outcomeOf } from '@server/services/actions/execute-plan';
import { planAction } from '@server/services/actions/plan-action';
import { sendClaimedMail } from '@server/services/actions/send-mail';
import { notify } from '@server/services/notifications/notify';
import { collectionRef, findRecord, listRecords, touched } from '@server/services/store/records';
import { findActiveMember, type StudioContext } from '@server/services/studio/context';

type ActionRef = { actionId: string };
type DecisionContext = StudioContext & { transaction: Transaction };

export async function readAction(context: DecisionContext, actionId: string) {
  const { me } = context;
  const action = await findRecord(context, 'actions', actionId);
  if (action?.readerIds.includes(me.id) && (!action.ownersOnly || me.role === 'owner'))
    return action;
  throw new Refusal('not-found', 'That action does not exist, or is not yours to see.');
}

/** An action, with the notifications that still ask for its approval. */
async function readForDecision(context: DecisionContext, actionId: string) {
  const targetPath = recordPath(context.studio.id, 'actions', actionId);
  const [action, notifications] = await Promise.all([
    readAction(context, actionId),
    listRecords(context, 'notifications', (query) => query.where('targetPath', '==', targetPath)),
  ]);
  const requests = notifications.filter(({ type, read }) => type === 'approval_needed' && !read);
  return { ...action, requests };
}

function settle(
  context: DecisionContext,
  action: Awaited<ReturnType<typeof readForDecision>>,
  fields: Partial<ActionOutcome>,
  verb: string,
) {
  const { transaction, studio, me } = context;
  transaction.update(collectionRef(studio.id, 'actions').doc(action.id), {
    ...fields,
    decidedBy: me.id,
    ...touched(),
  });

  for (const { id } of action.requests)
    transaction.update(collectionRef(studio.id, 'notifications').doc(id), {
      read: true,
      ...touched(),
    });

  if (action.requesterId !== me.id && action.readerIds.includes(action.requesterId)) {
    notify(transaction, context, [action.requesterId], {
      type: 'task_done',
      title: `${me.name} ${verb} your request`,
      body: action.title,
      targetPath: recordPath(studio.id, 'actions', action.id),
      ownersOnly: action.ownersOnly,
    });
  }
  return outcomeOf({ ...action, ...fields });
}

/** Plans the stored payload again, with the requester's rights as they are now. */
async function planAgain(context: DecisionContext, action: Action) {
  const requester = findActiveMember(context.members, action.requesterId);
  if (!requester)
    throw new Refusal('failed-precondition', 'The person who asked has left the studio.');

  const planContext = { ...context, me: requester, actionId: action.id };
  const { plan, card } = await planAction(planContext, {
    kind: action.kind,
    payload: action.payload,
    origin: 'assistant',
    inBulk: false,
  });
  if (
    (['inversePayload', 'preview', 'mail'] as const).some(
      (part) => !isEqual(card[part], action[part]),
    )
  ) {
    throw new Refusal(
      'failed-precondition',
      'Something changed after this was proposed, so it was not carried out. Ask for it again.',
    );
  }

  // An owner who has since given standing approval can still approve what was already waiting.
  const recordOwnerIds = card.inversePayload.map((change) => change.ownerId);
  const stillAsked = action.approverIds.filter(
    (id) => id !== requester.id && recordOwnerIds.includes(id),
  );
  return { planContext, plan, approverIds: [...card.approverIds, ...stillAsked] };
}

function requireApprover(approverIds: string[], userId: string) {
  if (!approverIds.includes(userId))
    throw new Refusal('permission-denied', 'This is not yours to decide.');
}

async function storeApproval(context: DecisionContext, actionId: string) {
  const action = await readForDecision(context, actionId);
  if (action.state !== 'proposed') return { outcome: outcomeOf(action) };

  const planned = await planAgain(context, action).catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
  requireApprover((planned instanceof Refusal ? action : planned).approverIds, context.me.id);
  if (planned instanceof Refusal) {
    return {
      outcome: settle(
        context,
        action,
        { state: 'failed', error: planned.message },
        'could not approve',
      ),
    };
  }

  const { planContext, plan } = planned;
  const fields = plan.mail
    ? { state: 'approved' as const }
    : executePlan(planContext, plan, action.reversible, context.me.id);
  return {
    outcome: settle(context, action, fields, 'approved'),
    mail: plan.mail,
    requester: planContext.me,
    ownersOnly: action.ownersOnly,
  };
}

export async function approveAction(context: StudioContext, { actionId }: ActionRef) {
  const { outcome, mail, requester, ownersOnly } = await getFirestore().runTransaction(
    (transaction) => storeApproval({ ...context, transaction }, actionId),
  );
  if (!mail) return outcome;

  // Only the call that moved the action to `approved` gets here, so the mail leaves at most once.
  const ending = await sendClaimedMail({ ...context, me: requester }, mail);
  const { studio, me } = context;
  const batch = getFirestore().batch();
  batch.update(collectionRef(studio.id, 'actions').doc(actionId), { ...ending, ...touched() });
  // They have just been told that it was approved, and would take it as sent.
  if (ending.error && requester.id !== me.id) {
    notify(batch, context, [requester.id], {
      type: 'alert',
      title: 'Your mail ran into a problem',
      body: joinFacts(outcome.title, ending.error),
      targetPath: recordPath(studio.id, 'actions', actionId),
      ownersOnly,
    });
  }
  await batch.commit();
  return { ...outcome, ...ending };
}

export function rejectAction(context: StudioContext, { actionId }: ActionRef) {
  return getFirestore().runTransaction(async (transaction) => {
    const action = await readForDecision({ ...context, transaction }, actionId);
    if (action.state !== 'proposed') return outcomeOf(action);

    requireApprover([...action.approverIds, action.requesterId], context.me.id);
    return settle({ ...context, transaction }, action, { state: 'rejected' }, 'rejected');
  });
}
