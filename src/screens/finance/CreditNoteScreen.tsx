import { useWatch } from 'react-hook-form';

import { SumRows } from '@/components/finance/sum-rows';
import { FormScreen } from '@/components/layout/form-screen';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { PUNCTUATION_KEYPAD } from '@/constants/finance';
import { useScreenForm } from '@/hooks/use-screen-form';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import { creditableByLine, priceCredit } from '@domain/rules/credit-notes';
import { invoiceName, totalRows } from '@domain/rules/invoice-words';
import { formatMoney, toMajorText } from '@domain/rules/money';
import { parseAmount } from '@domain/rules/parse-amount';
import type { Invoice } from '@domain/schemas/invoice';
import { creditForm } from '@domain/schemas/invoice-forms';

type CreditNoteScreenProps = { invoice: Invoice };

export function CreditNoteScreen({ invoice }: CreditNoteScreenProps) {
  const { id, currency, lines } = invoice;
  const creditable = creditableByLine(invoice);
  const { form, editor } = useScreenForm({
    name: `invoices/${id}/credit`,
    schema: creditForm(invoice),
    initialValues: { reason: '', amounts: creditable.map((minor) => toMajorText(minor, currency)) },
    backTo: `management/invoices/${id}`,
    async save(fields) {
      const outcome = await runAction('invoice.credit', { invoiceId: id, ...fields });
      announceOutcome(outcome, 'Credit note issued');
      return `management/invoices/${outcome.targetId}`;
    },
  });
  const { control } = form;
  const amounts = useWatch({ control, name: 'amounts' }).map(
    (text) => parseAmount(text, currency) ?? 0,
  );

  return (
    <FormScreen
      eyebrow={invoiceName(invoice)}
      title="Credit note"
      submitLabel="Issue credit note"
      editor={editor}
    >
      <Notice
        accent="gold"
        message="A credit note is final. Leave the amounts as they are to cancel the invoice, or lower them to credit a part."
      />
      <FormText control={control} name="reason" label="Reason" hint="The client sees this." />
      {creditable.map((left, index) =>
        left === 0 ? null : (
          <FormText
            key={index}
            control={control}
            name={`amounts.${index}`}
            label={lines[index]?.description ?? ''}
            hint={`Up to ${formatMoney(left, currency)}, before tax`}
            {...PUNCTUATION_KEYPAD}
          />
        ),
      )}
      <Card>
        <SumRows rows={totalRows(priceCredit(invoice, amounts), currency)} currency={currency} />
      </Card>
    </FormScreen>
  );
}
