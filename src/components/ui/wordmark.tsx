import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { MARK_BLOCKS, MARK_SIZE } from '@/constants/mark';
import { COLORS } from '@/constants/theme';

type WordmarkProps = { isLarge?: boolean };

export function Wordmark({ isLarge }: WordmarkProps) {
  const size = isLarge ? 38 : 26;
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {MARK_BLOCKS.map((block) => (
          <Rect key={block.x} {...block} fill={COLORS.lavender} />
        ))}
      </Svg>
      <Text variant={isLarge ? 'hero' : 'headline'}>Lintel</Text>
    </View>
  );
}
