import { InvoiceFrame } from '@/components/finance/invoice-frame';
import { InvoicePayments } from '@/components/finance/invoice-payments';
import { InvoiceSection } from '@/components/finance/invoice-section';
import { SentMails } from '@/components/mail/sent-mails';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import type { Invoice } from '@domain/schemas/invoice';

type IssuedInvoiceScreenProps = { invoice: Invoice };

export function IssuedInvoiceScreen({ invoice }: IssuedInvoiceScreenProps) {
  const { today } = useStudio();
  const go = useGo();
  const open = (page: string) => () => go.to(`management/invoices/${invoice.id}/${page}`);
  const balance = balanceOf(invoice);
  const isOverdue = invoiceState(invoice, today) === 'overdue';

  return (
    <InvoiceFrame
      invoice={invoice}
      buttons={
        <>
          <Button
            look="outline"
            label={isOverdue ? 'Remind' : 'Email'}
            onPress={open(isOverdue ? 'remind' : 'email')}
            className="flex-1"
          />
          {balance !== 0 && (
            <Button
              label={balance > 0 ? 'Record payment' : 'Record refund'}
              onPress={open('payment')}
              className="flex-[2]"
            />
          )}
        </>
      }
    >
      <InvoicePayments invoiceId={invoice.id} />
      <SentMails recordId={invoice.id} />
      {invoice.credited > 0 && (
        <InvoiceSection title="Credit notes" field="corrects.id" id={invoice.id} />
      )}
      {invoice.credited < invoice.amount && (
        <RowGroup>
          {isOverdue && (
            <GroupRow icon="mail-outline" title="Email a copy" onPress={open('email')} />
          )}
          {balance > 0 && !isOverdue && (
            <GroupRow icon="alarm-outline" title="Send a reminder" onPress={open('remind')} />
          )}
          <GroupRow
            icon="arrow-undo-outline"
            title="Correct with a credit note"
            caption="An issued invoice cannot be changed"
            onPress={open('credit')}
          />
        </RowGroup>
      )}
    </InvoiceFrame>
  );
}
