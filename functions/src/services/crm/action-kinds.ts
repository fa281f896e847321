import type { crmActions } from '@domain/contracts/crm';
import type { ActionKinds } from '@server/services/actions/kind';
import { planConversion } from '@server/services/crm/convert-lead';

export const crmKinds: ActionKinds<typeof crmActions> = {
  'lead.convert': { external: false, reversible: true, askers: 'members', plan: planConversion },
};
