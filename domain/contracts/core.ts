import { z } from 'zod';

import { EDITABLE_COLLECTIONS } from '@domain/collections';
import { defineCall } from '@domain/contracts/define-call';
import type { Action } from '@domain/schemas/action';
import { idField } from '@domain/schemas/fields';
import { AUTONOMY_LEVELS } from '@domain/schemas/studio';

export type ActionOutcome = Pick<
  Action,
  'id' | 'title' | 'state' | 'targetId' | 'approverIds' | 'error' | 'reversible'
>;

const actionRef = z.object({ actionId: idField });

export const coreCalls = {
  /** `requestId` becomes the action's id, so a repeated call acts once. */
  runAction: defineCall<ActionOutcome>()(
    'member',
    z.object({ requestId: idField, kind: z.string(), payload: z.unknown() }),
  ),
  approveAction: defineCall<ActionOutcome>()('member', actionRef),
  /** By an approver, or by the requester to withdraw it. */
  rejectAction: defineCall<ActionOutcome>()('member', actionRef),
  /** With conflicts and no `anyway`, it changes nothing and names them. */
  undoAction: defineCall<{ conflicts: string[] }>()(
    'member',
    actionRef.extend({ anyway: z.boolean().default(false) }),
  ),
  setAutonomy: defineCall()('owner', z.object({ autonomy: z.enum(AUTONOMY_LEVELS) })),
  setAcceptsEdits: defineCall()('member', z.object({ acceptsEdits: z.boolean() })),
};

const collection = z.enum(EDITABLE_COLLECTIONS);
const fields = z.record(z.string(), z.unknown());
const recordRef = z.object({ collection, id: idField });

export const coreActions = {
  'record.create': z.object({ collection, fields, ownerId: idField.optional() }),
  'record.update': recordRef.extend({ fields }),
  'record.delete': recordRef,
  'record.assign': recordRef.extend({ ownerId: idField }),
  'record.takeOver': recordRef.extend({ fields }),
};
