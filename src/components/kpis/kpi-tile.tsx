import { View } from 'react-native';

import { FigureTile, HALF_ROW_CLASSES } from '@/components/ui/figure-tile';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type FigureName, FIGURES } from '@/constants/kpi-figures';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { formatFigure } from '@/utils/format-figure';
import type { KpiReport } from '@domain/rules/kpis';

type KpiTileProps = { name: FigureName; report: KpiReport };

export function KpiTile({ name, report: { current, previous } }: KpiTileProps) {
  const { currency } = useStudio().studio;
  const go = useGo();
  const route = `management/kpis/${name}`;
  const isSelected = useStudioRoute().join('/') === route;
  const figure = FIGURES[name];
  const now = figure.measure(current, currency);
  const before = figure.measure(previous, currency);
  const change = now === null || before === null ? 0 : now - before;

  return (
    <FigureTile
      label={figure.label}
      accent={figure.accent}
      kind="button"
      className={HALF_ROW_CLASSES}
      figure={formatFigure(figure, current, currency)}
      isOn={isSelected}
      onPress={() => go.to(route)}
    >
      <View className="flex-row items-center gap-1">
        {change !== 0 && (
          <Icon
            name={change > 0 ? 'arrow-up' : 'arrow-down'}
            tone={change > 0 ? 'teal' : 'soft'}
            size={14}
          />
        )}
        <Text variant="caption" className="shrink">
          {before === null
            ? 'nothing to compare'
            : `was ${formatFigure(figure, previous, currency)}`}
        </Text>
      </View>
    </FigureTile>
  );
}
