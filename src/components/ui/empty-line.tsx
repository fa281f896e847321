import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

type EmptyLineProps = { icon: IconName; message: string };

/** The empty state of one section among many on a page. */
export function EmptyLine({ icon, message }: EmptyLineProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-dashed border-lavender/35 p-4">
      <Icon name={icon} tone="lavender" />
      <Text tone="soft" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
