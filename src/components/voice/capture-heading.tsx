import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Accent, COLORS } from '@/constants/theme';

type CaptureHeadingProps = { title: string; accent: Accent; aside?: string };

export function CaptureHeading({ title, accent, aside }: CaptureHeadingProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="size-2 rounded-full" style={{ backgroundColor: COLORS[accent] }} />
      <Text aria-live="polite" variant="title" className="flex-1">
        {title}
      </Text>
      {aside ? (
        <Text variant="caption" style={{ fontVariant: ['tabular-nums'] }}>
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
