import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import type { Accent } from '@/constants/theme';
import { useGo } from '@/hooks/use-go';
import type { FeeReport } from '@domain/queries/fees';
import { formatDuration } from '@domain/rules/duration';
import { formatMoney } from '@domain/rules/money';

function standingOf({ fee, overBy, phases, unratedMinutes }: FeeReport): [string, Accent] {
  if (fee.amount === 0) return ['No fee set', 'soft'];
  if (overBy > 0) return ['Over its fee', 'red'];
  if (phases.some((phase) => phase.overBy > 0)) return ['Phase over its fee', 'red'];
  return unratedMinutes > 0 ? ['Needs hourly rates', 'gold'] : ['Within its fee', 'teal'];
}

type FeeRowProps = { report: FeeReport; isSelected: boolean };

export function FeeRow({ report, isSelected }: FeeRowProps) {
  const go = useGo();
  const { fee, spent, minutes, toBill } = report;
  const [standing, accent] = standingOf(report);
  const money = (minor: number) => formatMoney(minor, fee.currency);

  return (
    <RowCard
      icon={accent === 'red' ? 'warning-outline' : 'wallet-outline'}
      accent={accent}
      eyebrow={standing}
      title={report.projectName}
      caption={
        fee.amount > 0
          ? `${money(spent)} spent of ${money(fee.amount)}`
          : `${formatDuration(minutes)} logged`
      }
      isSelected={isSelected}
      onPress={() => go.toRecord('fees', report.projectId)}
    >
      {fee.amount > 0 && (
        <View className="gap-2 pt-2">
          <ProgressBar
            label="Share of the fee spent in hours"
            percent={(spent / fee.amount) * 100}
            accent={accent}
          />
          {toBill > 0 && (
            <Text variant="label" tone="gold">
              {money(toBill)} to bill
            </Text>
          )}
        </View>
      )}
    </RowCard>
  );
}
