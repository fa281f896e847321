import { Screen } from '@/components/layout/screen';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { AUTONOMY_TEXTS } from '@/constants/autonomy';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { type Autonomy, AUTONOMY_LEVELS } from '@domain/schemas/studio';

export function AutonomyScreen() {
  const { studio } = useStudio();
  const saving = useTask((autonomy: Autonomy) => call('setAutonomy', { autonomy }));

  return (
    <Screen title="Autonomy" backTo="settings">
      <Section title="What the assistant may do on its own">
        <RowGroup>
          {AUTONOMY_LEVELS.map((level) => (
            <ChoiceRow
              key={level}
              kind="radio"
              {...AUTONOMY_TEXTS[level]}
              isOn={studio.autonomy === level}
              isDisabled={saving.isBusy}
              onChange={() => saving.run(level)}
            />
          ))}
        </RowGroup>
      </Section>
      <Notice
        accent="lavender"
        icon="shield-checkmark-outline"
        message="At every level, it asks before it sends mail, spends credits, issues an invoice or changes a colleague's record."
      />
    </Screen>
  );
}
