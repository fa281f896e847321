import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Accent, COLORS } from '@/constants/theme';

type Bar = {
  /** In full, for a screen reader. */
  name: string;
  tick: string;
  value: number | null;
  isStrong: boolean;
};

type BarChartProps = {
  label: string;
  bars: Bar[];
  format: (value: number | null) => string;
  accent: Accent;
  heightPx: number;
};

/** Bars from a zero line, under a rule that gives the highest value. */
export function BarChart({ label, bars, format, accent, heightPx }: BarChartProps) {
  const values = bars.map(({ value }) => value ?? 0);
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  const toPx = (value: number) => (value / (highest - lowest || 1)) * heightPx;
  const readout = bars.map(({ name, value }) => `${name} ${format(value)}`).join('; ');

  return (
    <View accessible role="img" aria-label={`${label}: ${readout}`} className="gap-1">
      <Text variant="tiny" tone="faint">
        {format(highest)}
      </Text>
      <View className="flex-row border-t border-hairline" style={{ height: heightPx }}>
        <View className="absolute inset-x-0 h-px bg-edge" style={{ bottom: toPx(-lowest) - 1 }} />
        {bars.map(({ name, isStrong }, index) => {
          const value = values[index] ?? 0;
          return (
            <View key={name} className="flex-1 items-center justify-end">
              <View
                className={`w-3/5 max-w-10 ${value < 0 ? 'rounded-b-md' : 'rounded-t-md'}`}
                style={{
                  height: toPx(Math.abs(value)),
                  marginBottom: toPx(Math.min(0, value) - lowest),
                  backgroundColor: COLORS[isStrong ? accent : 'edge'],
                }}
              />
            </View>
          );
        })}
      </View>
      <View className="flex-row">
        {bars.map(({ name, tick, isStrong }) => (
          <Text
            key={name}
            variant="tiny"
            tone={isStrong ? 'ink' : 'faint'}
            maxFontSizeMultiplier={1.5}
            className="flex-1 text-center"
          >
            {tick}
          </Text>
        ))}
      </View>
    </View>
  );
}
