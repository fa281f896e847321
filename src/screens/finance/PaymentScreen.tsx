import { FormScreen } from '@/components/layout/form-screen';
import { FormDate, FormText } from '@/components/ui/form-fields';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import { balanceOf } from '@domain/rules/invoice-state';
import { invoiceName } from '@domain/rules/invoice-words';
import { formatMoney, toMajorText } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';
import { paymentForm } from '@domain/schemas/invoice-forms';

type PaymentScreenProps = { invoice: Invoice };

export function PaymentScreen({ invoice }: PaymentScreenProps) {
  const { today } = useStudio();
  const { id, currency } = invoice;
  const open = Math.abs(balanceOf(invoice));
  const noun = balanceOf(invoice) < 0 ? 'refund' : 'payment';
  const { form, editor } = useScreenForm({
    name: `invoices/${id}/payment`,
    schema: paymentForm(invoice, today),
    initialValues: { amount: toMajorText(open, currency), paidOn: today, reference: '' },
    backTo: `management/invoices/${id}`,
    async save(fields) {
      announceOutcome(
        await runAction('payment.record', { invoiceId: id, ...fields }),
        `${sentenceCase(noun)} recorded`,
      );
    },
  });
  const { control } = form;

  return (
    <FormScreen eyebrow={invoiceName(invoice)} title={`Record ${noun}`} editor={editor}>
      <FormText
        selectTextOnFocus
        control={control}
        name="amount"
        label="Amount"
        kind="number"
        hint={`${formatMoney(open, currency)} is open. Enter less for a part ${noun}.`}
      />
      <FormDate control={control} name="paidOn" label="Date" />
      <FormText
        control={control}
        name="reference"
        label="Reference"
        placeholder="Bank transfer, cheque number"
      />
    </FormScreen>
  );
}
