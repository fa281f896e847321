import { RowCard } from '@/components/ui/row-card';
import { INVOICE_LOOKS } from '@/constants/finance';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { invoiceTiming } from '@/utils/invoice-timing';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { STATE_LABELS } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';

type InvoiceRowProps = { invoice: Invoice; shows?: 'amount' | 'net'; isSelected?: boolean };

export function InvoiceRow({ invoice, shows = 'amount', isSelected }: InvoiceRowProps) {
  const { today } = useStudio();
  const go = useGo();
  const state = invoiceState(invoice, today);
  const balance = balanceOf(invoice);
  const money = (minor: number) => formatMoney(minor, invoice.currency);
  const isPartPaid = balance > 0 && balance < invoice.amount;

  return (
    <RowCard
      {...INVOICE_LOOKS[state]}
      eyebrow={joinFacts(STATE_LABELS[state], invoice.number)}
      title={money(invoice[shows])}
      caption={joinFacts(
        invoice.buyer.name || 'No client yet',
        invoiceTiming(invoice, today),
        shows === 'net'
          ? `plus ${money(invoice.amount - invoice.net)} tax`
          : isPartPaid && `${money(balance)} left`,
      )}
      isSelected={isSelected}
      onPress={() => go.toRecord('invoices', invoice.id)}
    />
  );
}
