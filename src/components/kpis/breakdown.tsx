import { View } from 'react-native';

import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { formatTotals, type MoneyTotals } from '@domain/rules/money';
import { countOf } from '@domain/rules/words';

type BreakdownProps = {
  title: string;
  noun: string;
  rows: { label: string; count: number; totals: MoneyTotals; route: string; isLate?: boolean }[];
};

/** Sums by group, each of which opens its records. */
export function Breakdown({ title, noun, rows }: BreakdownProps) {
  const { studio } = useStudio();
  const go = useGo();

  return (
    <View className="shrink grow basis-[280px]">
      <Section title={title} accent="sky">
        <RowGroup>
          {rows.map(({ label, count, totals, route, isLate }) => {
            const tone = isLate ? 'red' : 'ink';
            return (
              <GroupRow
                key={route}
                title={label}
                caption={countOf(count, noun)}
                trailing={
                  <Text
                    variant="label"
                    tone={count > 0 ? tone : 'faint'}
                    className="max-w-[50%] text-right"
                  >
                    {formatTotals(totals, studio.currency)}
                  </Text>
                }
                onPress={() => go.to(route)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </View>
  );
}
