import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

type ShortcutRowProps = { shortcuts: { label: string; icon: IconName; open: () => void }[] };

export function ShortcutRow({ shortcuts }: ShortcutRowProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ label, icon, open }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => open()}
          className="min-w-[78px] flex-1 items-center gap-1 rounded-2xl border border-hairline bg-card py-3 active:opacity-70"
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
