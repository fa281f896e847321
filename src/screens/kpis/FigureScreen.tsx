import { View } from 'react-native';

import { FigureRows } from '@/components/kpis/figure-rows';
import { KpiChart } from '@/components/kpis/kpi-chart';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { type FigureName, FIGURES } from '@/constants/kpi-figures';
import { useKpis } from '@/hooks/finance/use-kpis';
import { usePeriod } from '@/hooks/finance/use-period';
import { useStudio } from '@/hooks/use-studio';
import { formatFigure } from '@/utils/format-figure';

type FigureScreenProps = { name: FigureName };

export function FigureScreen({ name }: FigureScreenProps) {
  const { currency } = useStudio().studio;
  const { report, load } = useKpis();
  const period = usePeriod();
  const figure = FIGURES[name];

  const header = (
    <Loaded load={load} skeletonRows={2}>
      {report && (
        <View className="gap-3">
          <View>
            <Text variant="figure">{formatFigure(figure, report.current, currency)}</Text>
            <Text variant="caption">
              {figure.meaning}
              {name === 'conversion' &&
                ` That is ${report.current.converted} of ${report.current.leads}.`}
            </Text>
          </View>
          <KpiChart figure={figure} report={report} />
        </View>
      )}
    </Loaded>
  );

  return (
    <Screen eyebrow={period.label} title={figure.label} backTo="management" scrolls={false}>
      <FigureRows name={name} header={header} />
    </Screen>
  );
}
