import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { PhaseReport } from '@domain/queries/fees';
import { formatDuration } from '@domain/rules/duration';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';

type FeeMeterProps = {
  figures: Pick<PhaseReport, 'earned' | 'billed' | 'spent' | 'minutes' | 'overBy'>;
  fee: number;
  currency: string;
};

/** Earned, billed and spent, each as a bar whose full length is the fee. */
export function FeeMeter({ figures, fee, currency }: FeeMeterProps) {
  const bars = [
    { label: 'Earned', minor: figures.earned, accent: 'teal' },
    { label: 'Billed', minor: figures.billed, accent: 'gold' },
    {
      label: joinFacts('Hours spent', formatDuration(figures.minutes)),
      minor: figures.spent,
      accent: figures.overBy > 0 ? 'red' : 'lavender',
    },
  ] as const;

  return bars.map(({ label, minor, accent }) => (
    <View key={label} className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption" className="flex-1">
          {label}
        </Text>
        <Text variant="label" tone={accent === 'red' ? 'red' : 'ink'}>
          {formatMoney(minor, currency)}
        </Text>
      </View>
      {fee > 0 && <ProgressBar label={label} percent={(minor / fee) * 100} accent={accent} />}
    </View>
  ));
}
