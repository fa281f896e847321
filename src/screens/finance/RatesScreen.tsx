import { WaitingScreen } from '@/components/finance/waiting-screen';
import { FormScreen } from '@/components/layout/form-screen';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { useBilling } from '@/hooks/finance/use-billing';
import { useRecords } from '@/hooks/use-records';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { call } from '@/stores/server-calls';
import { compareText } from '@domain/queries/search';
import type { Billing } from '@domain/schemas/billing';
import { ratesForm } from '@domain/schemas/finance-forms';
import { toOptionalText } from '@domain/schemas/finance-text';
import type { Member } from '@domain/schemas/studio';

const TITLE = 'Hourly rates';

type RatesFormProps = { name: string; billing: Billing; people: Member[] };

function RatesForm({ name, billing, people }: RatesFormProps) {
  const { currency } = useStudio().studio;
  const { standardRate, rates, ratesCurrency } = billing;
  const { form, editor } = useScreenForm({
    name,
    schema: ratesForm(currency),
    initialValues: {
      standardRate: toOptionalText(standardRate, ratesCurrency),
      rates: people.map(({ id }) => ({ id, amount: toOptionalText(rates[id], ratesCurrency) })),
    },
    backTo: 'management/billing',
    save: (fields) => call('saveRates', fields),
  });
  const { control } = form;

  return (
    <FormScreen eyebrow={`${currency} an hour, before tax`} title={TITLE} editor={editor}>
      {ratesCurrency !== currency && (
        <Notice
          accent="gold"
          message={`These rates were set in ${ratesCurrency}. Saving makes them ${currency}, without converting.`}
        />
      )}
      <FormText
        control={control}
        name="standardRate"
        label="Standard rate"
        kind="number"
        hint="Rates value all logged time, past time too. Only studio owners see them."
      />
      {people.map((person, index) => (
        <FormText
          key={person.id}
          control={control}
          name={`rates.${index}.amount`}
          label={person.active ? person.name : `${person.name} (has left)`}
          kind="number"
          placeholder="Standard rate"
        />
      ))}
    </FormScreen>
  );
}

export function RatesScreen() {
  const { billing, savedAt, load } = useBilling();
  const people = [...useRecords('members')].sort(
    (a, b) => Number(b.active) - Number(a.active) || compareText(a.name, b.name),
  );
  if (!load.isLoaded) return <WaitingScreen title={TITLE} load={load} />;

  // The fields are by position, so a change of people starts a new form.
  const name = `billing/rates/${people.map(({ id }) => id).join()}`;
  return <RatesForm key={`${name}/${savedAt}`} name={name} billing={billing} people={people} />;
}
