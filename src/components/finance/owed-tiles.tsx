import { View } from 'react-native';

import { FigureTile, HALF_ROW_CLASSES } from '@/components/ui/figure-tile';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import type { KpiReport } from '@domain/rules/kpis';
import { addTotals, formatTotals } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';
import { countOf } from '@domain/rules/words';

const TILES = [
  { filter: 'unpaid', label: 'Owed to you', accent: 'gold' },
  { filter: 'overdue', label: 'Of that, late', accent: 'red' },
] as const;

type OwedTilesProps = {
  unpaid?: KpiReport['unpaid'];
  chosen: string;
  onChoose: (filter: 'unpaid' | 'overdue') => void;
};

export function OwedTiles({ unpaid, chosen, onChoose }: OwedTilesProps) {
  const { currency } = useStudio().studio;

  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ filter, ...tile }) => {
        const bands = unpaid?.filter(({ id }) => filter === 'unpaid' || id !== 'current');
        return (
          <FigureTile
            key={filter}
            {...tile}
            kind="button"
            isOn={filter === chosen}
            className={HALF_ROW_CLASSES}
            figure={bands ? formatTotals(addTotals(bands.map(({ owed }) => owed)), currency) : '—'}
            onPress={() => onChoose(filter)}
          >
            <Text variant="caption">
              {bands
                ? countOf(
                    sumOf(bands, ({ count }) => count),
                    'invoice',
                  )
                : 'Not counted yet'}
            </Text>
          </FigureTile>
        );
      })}
    </View>
  );
}
