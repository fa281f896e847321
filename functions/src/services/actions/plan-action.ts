import type { CollectionName } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { ACTION_MAX_BYTES } from '@domain/limits';
import { type ApprovalCase, decideApproval } from '@domain/rules/approval';
import type { Change } from '@domain/schemas/action';
import { requireFewChanges } from '@server/services/actions/changes';
import type { PlanContext } from '@server/services/actions/kind';
import { previewChanges } from '@server/services/actions/preview';
import { resolveKind } from '@server/services/actions/registry';
import { requireMailer } from '@server/services/actions/send-mail';
import { collectionRef } from '@server/services/store/records';
import { requireStudioOwner } from '@server/services/studio/context';

type PlanRequest = { kind: string; payload: unknown } & Pick<ApprovalCase, 'origin' | 'inBulk'>;

/** A client chooses its request's id, so an id derived from it must not land on a record that exists. */
async function requireUnusedIds({ studio, transaction }: PlanContext, changes: Change[]) {
  for (const { collection, id } of changes.filter((change) => !change.before)) {
    const existing = await transaction.get(
      collectionRef(studio.id, collection as CollectionName).doc(id),
    );
    if (existing.exists) throw new Refusal('already-exists', 'That record already exists.');
  }
}

/** What an action would do, how its card reads and who approves it, from the data as it is now. */
export async function planAction(context: PlanContext, request: PlanRequest) {
  const { kind, payload } = resolveKind(request.kind, request.payload);
  const { external, reversible } = kind;
  if (kind.askers !== 'members') requireStudioOwner(context.me);
  if (external) requireMailer(context);

  const plan = await kind.plan(context, payload);
  const { changes = [], mail } = plan;
  requireFewChanges(changes);
  await requireUnusedIds(context, changes);

  const { studio, me, members } = context;
  const { asks, approverIds } = decideApproval({
    ...request,
    autonomy: studio.autonomy,
    requester: me,
    members,
    external,
    reversible,
    changes,
  });
  if (!external && approverIds.length > 1) {
    throw new Refusal(
      'failed-precondition',
      'This changes records of several colleagues. Ask for each change separately.',
    );
  }

  const card = {
    kind: request.kind,
    payload,
    title: plan.title,
    targetType: plan.target.collection,
    targetId: plan.target.id,
    preview: plan.preview ?? (await previewChanges(context, changes)),
    mail: mail
      ? {
          to: mail.to,
          subject: mail.subject,
          body: mail.body,
          attachmentNames: mail.attachmentNames,
        }
      : null,
    inversePayload: changes,
    external,
    reversible,
    ownersOnly: kind.askers === 'finance',
    approverIds,
  };
  if (Buffer.byteLength(JSON.stringify(card)) > ACTION_MAX_BYTES) {
    throw new Refusal(
      'resource-exhausted',
      'This would change too much text at once. Remove some of the linked records first.',
    );
  }
  return { plan, card, asks };
}
