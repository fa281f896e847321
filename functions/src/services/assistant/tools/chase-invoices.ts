import { invoiceFilter, selectInvoices } from '@server/services/assistant/records/invoices';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';

export const chaseInvoices = defineTool({
  description: 'Propose a reminder mail for each overdue invoice.',
  access: 'finance',
  effect: 'changes',
  input: invoiceFilter,
  async run(turn, filter) {
    const { invoices } = await selectInvoices(turn, 'overdue', filter);
    if (invoices.length === 0) return { text: 'I found no overdue invoice to chase.' };

    const wishes = invoices.map(({ id }) => ({ payload: { invoiceId: id } }));
    return requestActions(turn, 'invoice.remind', 'invoices', wishes);
  },
});
