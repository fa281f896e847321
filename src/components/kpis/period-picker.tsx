import { View } from 'react-native';

import { Chips } from '@/components/ui/chips';
import { PeriodStepper } from '@/components/ui/period-stepper';
import { usePeriod } from '@/hooks/finance/use-period';
import { useStudio } from '@/hooks/use-studio';
import { optionsOf } from '@/utils/options';
import { BOOKS_FIRST_YEAR } from '@domain/limits/finance';
import { PERIOD_UNITS, periodOf } from '@domain/rules/periods';

export function PeriodPicker() {
  const { today } = useStudio();
  const { unit, day, range, label, choose } = usePeriod();

  function step(by: number) {
    const { to } = periodOf(unit, day, by);
    choose({ unit, day: to < today ? to : today });
  }

  return (
    <View className="gap-1">
      <View className="items-center">
        <Chips
          label="Period"
          options={optionsOf(PERIOD_UNITS)}
          value={unit}
          onChange={(next) => choose({ unit: next, day })}
        />
      </View>
      <PeriodStepper
        unit={unit}
        label={label}
        isFirst={range.from <= `${BOOKS_FIRST_YEAR}-01-01`}
        isLast={range.to >= today}
        onStep={step}
      />
    </View>
  );
}
