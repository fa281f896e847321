import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { TotalRow } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';

type SumRowsProps = { rows: TotalRow[]; currency: string };

export function SumRows({ rows, currency }: SumRowsProps) {
  return (
    <View className="gap-1.5">
      {rows.map(({ label, minor, isStrong }) => (
        <View
          key={label}
          role="group"
          aria-label={label}
          className="flex-row justify-between gap-3"
        >
          <Text
            variant={isStrong ? 'title' : 'body'}
            tone={isStrong ? 'ink' : 'soft'}
            className="flex-1"
          >
            {label}
          </Text>
          <Text variant={isStrong ? 'title' : 'body'}>{formatMoney(minor, currency)}</Text>
        </View>
      ))}
    </View>
  );
}
