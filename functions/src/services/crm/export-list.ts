import type { CallInput } from '@domain/contracts/calls';
import { dayIn } from '@domain/rules/dates';
import { listCsv } from '@server/services/crm/list-csv';
import { loadList } from '@server/services/crm/load-list';
import type { StudioContext } from '@server/services/studio/context';

export async function exportList(context: StudioContext, { list }: CallInput<'exportList'>) {
  return {
    name: `${list}-${dayIn(context.studio.timeZone, context.ports.now())}.csv`,
    mime: 'text/csv',
    base64: listCsv(context, list, await loadList(context, list)).toString('base64'),
  };
}
