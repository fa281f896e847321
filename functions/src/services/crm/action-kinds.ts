import type { crmActions } from '@domain/contracts/crm';
import type { ActionKinds } from '@server/services/actions/kind';

export const crmKinds: ActionKinds<typeof crmActions> = {};
