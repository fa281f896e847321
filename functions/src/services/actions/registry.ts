import { ACTION_PAYLOADS, type ActionKindName } from '@domain/contracts/actions';
import { parseOrRefuse, Refusal } from '@domain/contracts/errors';
import type { ActionKind, ActionKinds } from '@server/services/actions/kind';
import { recordKinds } from '@server/services/actions/record-kinds';
import { assistantKinds } from '@server/services/assistant/action-kinds';
import { crmKinds } from '@server/services/crm/action-kinds';
import { financeKinds } from '@server/services/finance/action-kinds';
import { visualsKinds } from '@server/services/visuals/action-kinds';

const KINDS: ActionKinds<typeof ACTION_PAYLOADS> = {
  ...recordKinds,
  ...assistantKinds,
  ...crmKinds,
  ...financeKinds,
  ...visualsKinds,
};

/** The kind of that name, with the payload checked against its schema. */
export function resolveKind(name: string, rawPayload: unknown) {
  if (!Object.hasOwn(KINDS, name))
    throw new Refusal('invalid-argument', 'There is no such action.');

  const known = name as ActionKindName;
  const payload = parseOrRefuse<Record<string, unknown>>(ACTION_PAYLOADS[known], rawPayload);
  return { kind: KINDS[known] as ActionKind<unknown>, payload };
}
