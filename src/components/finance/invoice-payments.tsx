import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { askToConfirm } from '@/stores/dialog-store';
import { runAction } from '@/stores/server-calls';
import { formatDay } from '@domain/rules/dates';
import { paymentName } from '@domain/rules/invoice-words';
import { joinFacts, sentenceCase } from '@domain/rules/words';
import type { Payment } from '@domain/schemas/invoice';

type InvoicePaymentsProps = { invoiceId: string };

export function InvoicePayments({ invoiceId }: InvoicePaymentsProps) {
  const { records, hasMore, loadMore } = usePagedRecords('payments', {
    where: [['invoiceId', '==', invoiceId]],
    newestBy: 'paidOn',
  });
  const removing = useTask(async (payment: Payment) => {
    const isConfirmed = await askToConfirm({
      title: `Remove the ${paymentName(payment)}?`,
      message: 'This is for one that was recorded by mistake. The balance changes back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      announceOutcome(await runAction('payment.remove', { paymentId: payment.id }), 'Removed');
  });
  if (records.length === 0) return null;

  return (
    <Section title="Payments" accent="gold">
      <RowGroup>
        {records.map((payment) => (
          <GroupRow
            key={payment.id}
            icon="cash-outline"
            title={sentenceCase(paymentName(payment))}
            caption={joinFacts(formatDay(payment.paidOn), payment.reference)}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="soft"
                label={`Remove the ${paymentName(payment)}`}
                isDisabled={removing.isBusy}
                onPress={() => removing.run(payment)}
              />
            }
          />
        ))}
      </RowGroup>
      {hasMore && <Button look="text" label="Show earlier payments" onPress={loadMore} />}
    </Section>
  );
}
