import { DraftForm } from '@/components/finance/draft-form';
import { runAction } from '@/stores/server-calls';
import type { Invoice } from '@domain/schemas/invoice';
import { toLineText } from '@domain/schemas/invoice-forms';

type EditDraftScreenProps = { invoice: Invoice };

export function EditDraftScreen({ invoice }: EditDraftScreenProps) {
  const { id, currency, buyer, lines, datedOn, dueAt, note } = invoice;
  return (
    <DraftForm
      title="Edit draft"
      currency={currency}
      name={`invoices/${id}`}
      initialValues={{
        buyer,
        lines: lines.map((line) => toLineText(line, currency)),
        datedOn,
        dueAt,
        note,
      }}
      backTo={`management/invoices/${id}`}
      save={async (fields) =>
        void (await runAction('invoice.change', { invoiceId: id, ...fields }))
      }
    />
  );
}
