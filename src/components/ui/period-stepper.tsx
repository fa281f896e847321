import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

type PeriodStepperProps = {
  /** What one step is: "week". */
  unit: string;
  label: string;
  isFirst?: boolean;
  isLast?: boolean;
  onStep: (step: -1 | 1) => void;
};

export function PeriodStepper({ unit, label, isFirst, isLast, onStep }: PeriodStepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        tone="lavender"
        label={`Previous ${unit}`}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="title" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        tone="lavender"
        label={`Next ${unit}`}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
