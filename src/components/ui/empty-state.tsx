import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

type EmptyStateProps = { icon: IconName; message: string; children?: ReactNode };

export function EmptyState({ icon, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 rounded-2xl border border-dashed border-lavender/35 px-6 py-8">
      <IconTile icon={icon} />
      <Text tone="soft" className="max-w-80 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
