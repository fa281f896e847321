import { DraftGaps } from '@/components/finance/draft-gaps';
import { InvoiceFrame } from '@/components/finance/invoice-frame';
import { Button } from '@/components/ui/button';
import { useBilling } from '@/hooks/finance/use-billing';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { askToConfirm } from '@/stores/dialog-store';
import { runAction } from '@/stores/server-calls';
import { formatDay } from '@domain/rules/dates';
import { issuedFields } from '@domain/rules/invoice-drafts';
import { formatMoney } from '@domain/rules/money';
import type { Invoice } from '@domain/schemas/invoice';

type DraftInvoiceScreenProps = { invoice: Invoice };

export function DraftInvoiceScreen({ invoice }: DraftInvoiceScreenProps) {
  const { today } = useStudio();
  const { billing, load } = useBilling();
  const go = useGo();
  const ref = { invoiceId: invoice.id };

  const issuing = useTask(async () => {
    const { number, dueAt } = issuedFields(invoice, billing, today);
    const isConfirmed = await askToConfirm({
      title: `Issue invoice ${number}?`,
      message: `${formatMoney(invoice.amount, invoice.currency)} to ${invoice.buyer.name}, due ${formatDay(dueAt)}. Once issued, only a credit note can correct it.`,
      confirmLabel: 'Issue',
    });
    if (isConfirmed) announceOutcome(await runAction('invoice.issue', ref), 'Invoice issued');
  });
  const deleting = useTask(async () => {
    announceOutcome(await runAction('invoice.delete', ref), 'Draft deleted');
    go.back('management');
  });

  return (
    <InvoiceFrame
      invoice={invoice}
      notice={<DraftGaps invoice={invoice} />}
      buttons={
        <>
          <Button
            look="outline"
            label="Edit"
            onPress={() => go.to(`management/invoices/${invoice.id}/edit`)}
            className="flex-1"
          />
          <Button
            label="Issue invoice"
            onPress={issuing.run}
            isBusy={issuing.isBusy}
            isDisabled={!load.isLoaded}
            className="flex-[2]"
          />
        </>
      }
    >
      <Button look="danger" label="Delete draft" onPress={deleting.run} isBusy={deleting.isBusy} />
    </InvoiceFrame>
  );
}
