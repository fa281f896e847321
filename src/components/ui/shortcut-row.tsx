import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

type ShortcutRowProps = { shortcuts: { label: string; icon: IconName; open: () => void }[] };

export function ShortcutRow({ shortcuts }: ShortcutRowProps) {
  return (
    <View className="flex-row flex-wrap overflow-hidden rounded-2xl border border-hairline bg-card">
      {shortcuts.map(({ label, icon, open }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => open()}
          className="grow items-center gap-1 px-1 py-3 active:bg-well"
        >
          <Icon name={icon} tone="lavender" size={22} />
          <Text variant="tiny" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
