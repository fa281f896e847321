import { View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';

const RADIUS_PX = 52;
const STROKE_PX = 10;

type ProgressRingProps = { label: string; percent: number };

export function ProgressRing({ label, percent }: ProgressRingProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center"
    >
      <CircularProgressBase
        value={percent}
        initialValue={percent}
        radius={RADIUS_PX}
        activeStrokeWidth={STROKE_PX}
        inActiveStrokeWidth={STROKE_PX}
        activeStrokeColor={COLORS.teal}
        inActiveStrokeColor={COLORS.hairline}
      />
      {/* The library centres its children with a style that React Native no longer has. */}
      <Text variant="headline" maxFontSizeMultiplier={1.3} className="absolute">
        {percent}%
      </Text>
    </View>
  );
}
