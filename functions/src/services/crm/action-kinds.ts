import type { crmActions } from '@domain/contracts/crm';
import type { ActionKinds } from '@server/services/actions/kind';
import { planConversion } from '@server/services/crm/convert-lead';
import { planHandOver } from '@server/services/crm/hand-over';

export const crmKinds: ActionKinds<typeof crmActions> = {
  'lead.convert': { external: false, reversible: true, askers: 'members', plan: planConversion },
  'record.assignMany': { external: false, reversible: true, askers: 'members', plan: planHandOver },
};
