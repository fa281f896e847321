import { WaitingScreen } from '@/components/finance/waiting-screen';
import { FormScreen } from '@/components/layout/form-screen';
import { FormText } from '@/components/ui/form-fields';
import { useBilling } from '@/hooks/finance/use-billing';
import { useScreenForm } from '@/hooks/use-screen-form';
import { call } from '@/stores/server-calls';
import { nextInvoiceNumber } from '@domain/rules/billing';
import type { Billing } from '@domain/schemas/billing';
import { billingDetailsForm } from '@domain/schemas/finance-forms';

const TITLE = 'Billing details';

type DetailsFormProps = { billing: Billing };

function DetailsForm({ billing }: DetailsFormProps) {
  const { seller, numberPrefix, taxPct, termsDays, firstNumber } = billing;
  const hasIssued = billing.invoicesIssued > 0;
  const { form, editor } = useScreenForm({
    name: 'billing/details',
    schema: billingDetailsForm,
    initialValues: {
      seller,
      numberPrefix,
      taxPct: String(taxPct),
      termsDays: String(termsDays),
      firstNumber: String(firstNumber),
    },
    backTo: 'management/billing',
    save: (fields) => call('saveBillingDetails', fields),
  });
  const { control } = form;

  return (
    <FormScreen title={TITLE} editor={editor}>
      <FormText control={control} name="seller.name" label="Business name" kind="name" />
      <FormText control={control} name="seller.address" label="Address" kind="long" />
      <FormText control={control} name="seller.email" label="Email" kind="email" />
      <FormText control={control} name="seller.taxId" label="Tax ID" autoCapitalize="characters" />
      <FormText
        control={control}
        name="seller.bankDetails"
        label="Bank details"
        kind="long"
        hint="Printed on invoices under “How to pay”."
      />
      <FormText
        control={control}
        name="taxPct"
        label="Tax rate (%)"
        kind="number"
        hint="Each new line starts with it. Up to three decimals."
      />
      <FormText control={control} name="termsDays" label="Days to pay" kind="number" />
      <FormText
        control={control}
        name="numberPrefix"
        label="Number prefix"
        autoCapitalize="characters"
        hint={hasIssued ? `The next invoice is ${nextInvoiceNumber(billing)}.` : undefined}
      />
      {!hasIssued && (
        <FormText
          control={control}
          name="firstNumber"
          label="First invoice number"
          kind="number"
          hint="Carry on from your last invoice. It is fixed once you issue one."
        />
      )}
    </FormScreen>
  );
}

export function BillingDetailsScreen() {
  const { billing, savedAt, load } = useBilling();
  if (!load.isLoaded) return <WaitingScreen title={TITLE} load={load} />;
  // The form may open on the device's copy. The key starts it again from a newer one, and typed text stays.
  return <DetailsForm key={savedAt} billing={billing} />;
}
