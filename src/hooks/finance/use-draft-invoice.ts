import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';
import { runAction } from '@/stores/server-calls';
import type { ActionPayload } from '@domain/contracts/actions';

/** Drafts an invoice and opens it. */
export function useDraftInvoice(opens: 'to' | 'replace') {
  const go = useGo();
  return useTask(async (payload: ActionPayload<'invoice.draft'>) => {
    const { targetId } = await runAction('invoice.draft', payload);
    go[opens](`management/invoices/${targetId}`);
  });
}
