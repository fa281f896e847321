import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MARK_BLOCKS, MARK_SIZE } from '@/constants/mark';

type WordmarkProps = { isLarge?: boolean };

export function Wordmark({ isLarge }: WordmarkProps) {
  const size = isLarge ? 38 : 26;
  const px = (units: number) => (units * size) / MARK_SIZE;

  return (
    <View className="flex-row items-center gap-2.5">
      <View style={{ width: size, height: size }}>
        {MARK_BLOCKS.map(({ x, y, width, height, rx, opacity }) => (
          <View
            key={x}
            className="absolute bg-lavender"
            style={{
              left: px(x),
              top: px(y),
              width: px(width),
              height: px(height),
              borderRadius: px(rx),
              opacity,
            }}
          />
        ))}
      </View>
      <Text variant={isLarge ? 'hero' : 'headline'}>Lintel</Text>
    </View>
  );
}
