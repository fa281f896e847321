import { useKeyboard } from '@react-native-community/hooks';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useSections } from '@/hooks/use-sections';

const HALO = { boxShadow: `0 0 14px 12px ${COLORS.lavender}4D` };

export function TabBar() {
  const tabs = useSections().filter((section) => section.isTab);
  const { bottom } = useSafeAreaInsets();
  const { keyboardShown } = useKeyboard();
  if (keyboardShown) return null;

  return (
    <View
      role="navigation"
      className="flex-row border-t border-hairline bg-card px-1"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(({ route, label, icon, tone, isActive, open }) => (
        <Pressable
          key={route}
          role="button"
          aria-label={label}
          aria-current={isActive || undefined}
          onPress={open}
          className="min-h-16 flex-1 items-center justify-center active:opacity-60"
        >
          <View className="h-8 items-center justify-center">
            {isActive && (
              <View style={HALO} className="absolute size-2 rounded-full bg-lavender/25" />
            )}
            <Icon name={icon} tone={tone} size={22} />
          </View>
          <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
