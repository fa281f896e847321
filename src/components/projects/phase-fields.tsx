import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { newId } from '@/services/firebase/new-id';
import { PHASES_MAX } from '@domain/limits';
import { equalShare } from '@domain/rules/equal-shares';
import { totalShare } from '@domain/rules/progress';
import { parsePercent, type ProjectFormValues } from '@domain/schemas/project-form';
import type { ProjectFields } from '@domain/schemas/projects';

const NUMBERS = [
  { field: 'percent', label: 'Done %' },
  { field: 'share', label: 'Fee %' },
] as const;

type PhaseFieldsProps = { control: Control<ProjectFormValues, unknown, ProjectFields> };

type ShareOfferProps = PhaseFieldsProps & {
  onChange: (phases: ProjectFormValues['phases']) => void;
};

function ShareOffer({ control, onChange }: ShareOfferProps) {
  const phases = useWatch({ control, name: 'phases' });
  const shareEqually = () =>
    onChange(
      phases.map((phase, index) => ({ ...phase, share: String(equalShare(index, phases.length)) })),
    );

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <Text variant="caption" className="shrink grow basis-40">
        To bill by stage, give each phase a share of the fee.
      </Text>
      <Button look="outline" label="Share equally" onPress={shareEqually} />
    </View>
  );
}

function ShareTotal({ control }: PhaseFieldsProps) {
  const phases = useWatch({ control, name: 'phases' });
  const total = totalShare(
    phases.map(({ share }) => ({ share: Math.min(100, parsePercent(share) || 0) })),
  );

  return (
    <Text variant="caption" tone={total > 100 ? 'red' : 'soft'}>
      The phases share out {total}% of the fee.
    </Text>
  );
}

export function PhaseFields({ control }: PhaseFieldsProps) {
  const { fields, append, remove, move, replace } = useFieldArray({ control, name: 'phases' });
  // `fields` does not follow typing, so the form does not jump at the first digit.
  const lacksShares = fields.length > 0 && fields.every(({ share }) => share === '0');

  return (
    <Section title="Phases">
      {lacksShares && <ShareOffer control={control} onChange={replace} />}
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({ id }, index) => (
            <View key={id} className="flex-row flex-wrap gap-2 p-3">
              <FormText
                control={control}
                name={`phases.${index}.name`}
                label={`Phase ${index + 1}`}
                className="grow-[9] basis-56"
              />
              <View className="grow basis-56 flex-row gap-2">
                {NUMBERS.map(({ field, label }) => (
                  <FormText
                    key={field}
                    control={control}
                    name={`phases.${index}.${field}`}
                    label={label}
                    aria-label={`${label} of phase ${index + 1}`}
                    kind="number"
                    selectTextOnFocus
                    className="flex-1"
                  />
                ))}
                <View className="mt-7 flex-row">
                  <IconButton
                    icon="arrow-up"
                    tone="soft"
                    label={`Move phase ${index + 1} up`}
                    isDisabled={index === 0}
                    onPress={() => move(index, index - 1)}
                  />
                  <IconButton
                    icon="trash-outline"
                    tone="soft"
                    label={`Remove phase ${index + 1}`}
                    onPress={() => remove(index)}
                  />
                </View>
              </View>
            </View>
          ))}
        </RowGroup>
      )}
      <ShareTotal control={control} />
      <Button
        look="outline"
        icon="add"
        label={fields.length < PHASES_MAX ? 'Add phase' : `At most ${PHASES_MAX} phases`}
        isDisabled={fields.length >= PHASES_MAX}
        onPress={() => append({ id: newId(), name: '', percent: '0', share: '0' })}
      />
    </Section>
  );
}
