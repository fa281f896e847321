import { Pressable, ScrollView, View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { useSections } from '@/hooks/use-sections';
import { useStudio } from '@/hooks/use-studio';
import { classNames } from '@/utils/class-names';

export function SideRail() {
  const { studio } = useStudio();
  const sections = useSections();
  const unreadCount = useUnreadCount();

  return (
    <View role="navigation" className="w-[204px] border-r border-hairline bg-card">
      <View className="gap-1 p-5">
        <Wordmark />
        <Text variant="caption" numberOfLines={2}>
          {studio.name}
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-0.5 px-2 pb-5">
        {sections.map(({ route, label, icon, tone, isTab, isActive, open }, index) => (
          <Pressable
            key={route}
            role="button"
            aria-current={isActive || undefined}
            onPress={open}
            className={classNames(
              'min-h-11 flex-row items-center gap-3 rounded-xl px-3 active:opacity-60',
              isActive && 'bg-lavender/15',
              !isTab && sections[index - 1]?.isTab && 'mt-5',
            )}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="label" tone={tone} className="flex-1">
              {label}
            </Text>
            {route === 'notifications' && <CountBadge count={unreadCount} />}
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
