import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useTask } from '@/hooks/use-task';
import { optionsOf } from '@/utils/options';

type StagePickerProps<Value> = {
  label: string;
  values: readonly Value[];
  value: Value;
  /** Set where a choice is only a suggestion. */
  approverName?: string;
  onChoose: (value: Value) => Promise<unknown>;
};

/** Moves a deal or a lead on with one tap. */
export function StagePicker<Value extends string>({
  label,
  values,
  value,
  approverName,
  onChoose,
}: StagePickerProps<Value>) {
  const choosing = useTask(onChoose);

  return (
    <Section title={label}>
      <Chips
        label={label}
        options={optionsOf(values)}
        value={value}
        onChange={(chosen) => chosen !== value && choosing.run(chosen)}
      />
      {approverName ? (
        <Text variant="caption">Your choice goes to {approverName} as a suggestion.</Text>
      ) : null}
    </Section>
  );
}
