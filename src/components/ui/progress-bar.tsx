import { View } from 'react-native';

import { type Accent, COLORS } from '@/constants/theme';

type ProgressBarProps = { label: string; percent: number; accent?: Accent };

export function ProgressBar({ label, percent, accent = 'teal' }: ProgressBarProps) {
  const filled = Math.round(Math.min(100, Math.max(0, percent)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${filled}%`, backgroundColor: COLORS[accent] }}
      />
    </View>
  );
}
