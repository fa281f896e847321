import { useState } from 'react';
import { View } from 'react-native';

import { WaitingScreen } from '@/components/finance/waiting-screen';
import { FormScreen } from '@/components/layout/form-screen';
import { FormText } from '@/components/ui/form-fields';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { useFee } from '@/hooks/finance/use-fee';
import { useScreenForm } from '@/hooks/use-screen-form';
import { call } from '@/stores/server-calls';
import { currencyOptions } from '@/utils/studio-options';
import { toMajorText } from '@domain/rules/money';
import type { Fee } from '@domain/schemas/billing';
import { feeForm } from '@domain/schemas/finance-forms';
import { toOptionalText } from '@domain/schemas/finance-text';
import type { Project } from '@domain/schemas/projects';

const TITLE = 'Edit fee';

type FeeFormProps = { project: Project; fee: Fee };

function FeeForm({ project, fee }: FeeFormProps) {
  const [currency, setCurrency] = useState(fee.currency);
  // The fields are by position, so they keep the order that the form opened with.
  const [phases] = useState(project.phases);
  const { form, editor } = useScreenForm({
    name: `fees/${project.id}/${phases.map(({ id }) => id).join()}`,
    schema: feeForm(currency),
    initialValues: {
      amount: toMajorText(fee.amount, fee.currency),
      hourlyRate: toOptionalText(fee.hourlyRate, fee.currency),
      billedBefore: phases.map(({ id }) => ({
        id,
        amount: toOptionalText(fee.billedBefore[id], fee.currency),
      })),
    },
    backTo: `management/fees/${project.id}`,
    save: (fields) => call('saveFee', { projectId: project.id, currency, ...fields }),
  });
  const { control } = form;

  return (
    <FormScreen eyebrow={project.name} title={TITLE} editor={editor}>
      <FormText
        selectTextOnFocus
        control={control}
        name="amount"
        label="Fee"
        kind="number"
        hint="Before tax. Until you save it here, it follows the project's deal."
      />
      <SelectField
        label="Currency"
        options={currencyOptions()}
        value={currency}
        onChange={setCurrency}
      />
      <FormText
        control={control}
        name="hourlyRate"
        label="Hourly rate on this project"
        kind="number"
        hint="Leave it empty for each person's usual rate."
      />
      {phases.length > 0 && (
        <Section title="Billed before Lintel" accent="gold">
          <Text variant="caption">
            What you had already invoiced for each phase, before tax. It is not billed again, and is
            not counted as revenue.
          </Text>
          <View className="gap-4 pt-2">
            {phases.map(({ id, name }, index) => (
              <FormText
                key={id}
                control={control}
                name={`billedBefore.${index}.amount`}
                label={name}
                kind="number"
                placeholder="Nothing"
              />
            ))}
          </View>
        </Section>
      )}
    </FormScreen>
  );
}

type FeeFormScreenProps = { project: Project };

export function FeeFormScreen({ project }: FeeFormScreenProps) {
  const { fee, savedAt, load } = useFee(project);
  if (!load.isLoaded) return <WaitingScreen title={TITLE} load={load} />;
  return <FeeForm key={savedAt} project={project} fee={fee} />;
}
