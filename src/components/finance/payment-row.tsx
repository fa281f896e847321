import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { formatDay } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';
import type { Payment } from '@domain/schemas/invoice';

type PaymentRowProps = { payment: Payment };

export function PaymentRow({ payment }: PaymentRowProps) {
  const go = useGo();
  const isRefund = payment.amount < 0;
  return (
    <RowCard
      icon={isRefund ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline'}
      accent={isRefund ? 'sky' : 'teal'}
      eyebrow={joinFacts(isRefund ? 'Refund' : 'Payment', payment.invoiceNumber)}
      title={formatMoney(payment.amount, payment.currency)}
      caption={joinFacts(payment.buyerName, formatDay(payment.paidOn), payment.reference)}
      onPress={() => go.toRecord('invoices', payment.invoiceId)}
    />
  );
}
