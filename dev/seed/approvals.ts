import type { Demo } from '@dev/seed/demo';
import { requestAction } from '@server/services/actions/request-action';

export async function seedApprovals({ as }: Demo) {
  await requestAction(await as('tomas'), {
    requestId: 'demo-suggestion-for-nora',
    kind: 'record.update',
    payload: { collection: 'leads', id: 'lead-2', fields: { status: 'qualified' } },
  });
  await requestAction(await as('priya'), {
    requestId: 'demo-suggestion-for-tomas',
    kind: 'record.update',
    payload: { collection: 'contacts', id: 'ellery', fields: { phone: '07700 900418' } },
  });
}
