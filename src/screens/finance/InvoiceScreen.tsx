import { LiveRecordGate } from '@/components/records/record-gate';
import { CreditNoteScreen } from '@/screens/finance/CreditNoteScreen';
import { DraftInvoiceScreen } from '@/screens/finance/DraftInvoiceScreen';
import { EditDraftScreen } from '@/screens/finance/EditDraftScreen';
import { InvoiceMailScreen } from '@/screens/finance/InvoiceMailScreen';
import { IssuedInvoiceScreen } from '@/screens/finance/IssuedInvoiceScreen';
import { PaymentScreen } from '@/screens/finance/PaymentScreen';
import type { Invoice } from '@domain/schemas/invoice';

/** A page that does not suit the invoice's state, as from an old link, shows the invoice itself. */
function pageOf(invoice: Invoice, page: string | undefined) {
  if (invoice.status === 'draft')
    return page === 'edit' ? (
      <EditDraftScreen key={invoice.updatedAt} invoice={invoice} />
    ) : (
      <DraftInvoiceScreen invoice={invoice} />
    );

  if (page === 'payment') return <PaymentScreen invoice={invoice} />;
  if (page === 'credit') return <CreditNoteScreen invoice={invoice} />;
  if (page === 'email' || page === 'remind')
    return <InvoiceMailScreen invoice={invoice} kind={`invoice.${page}`} />;
  return <IssuedInvoiceScreen invoice={invoice} />;
}

type InvoiceScreenProps = { id: string; page?: string };

export function InvoiceScreen({ id, page }: InvoiceScreenProps) {
  return (
    <LiveRecordGate collection="invoices" id={id}>
      {(invoice) => pageOf(invoice, page)}
    </LiveRecordGate>
  );
}
