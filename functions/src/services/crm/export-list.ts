import type { CallInput } from '@domain/contracts/calls';
import { listCsv } from '@server/services/crm/list-csv';
import { loadList } from '@server/services/crm/load-list';
import type { StudioContext } from '@server/services/studio/context';
import { todayOf } from '@server/services/studio/today';

export async function exportList(context: StudioContext, { list }: CallInput<'exportList'>) {
  return {
    name: `${list}-${todayOf(context)}.csv`,
    mime: 'text/csv',
    base64: listCsv(context, list, await loadList(context, list)).toString('base64'),
  };
}
