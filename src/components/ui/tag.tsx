import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Accent, ACCENT_FILLS } from '@/constants/theme';

type TagProps = { label: string; accent?: Accent };

export function Tag({ label, accent = 'lavender' }: TagProps) {
  return (
    <View className={`rounded-xl px-2.5 py-1 ${ACCENT_FILLS[accent]}`}>
      <Text variant="eyebrow" tone={accent}>
        {label}
      </Text>
    </View>
  );
}
