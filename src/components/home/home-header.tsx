import { Pressable, View } from 'react-native';

import { Avatar, initialsOf } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudio } from '@/hooks/use-studio';
import { formatDayHeading } from '@domain/rules/calendar';
import { firstName, joinFacts } from '@domain/rules/words';

function Greeting() {
  const { studio, me, today } = useStudio();
  return (
    <View>
      <Text role="heading" variant="hero" numberOfLines={2}>
        Hello, {firstName(me.name)}
      </Text>
      <Text tone="soft" numberOfLines={2}>
        {joinFacts(formatDayHeading(today, today), studio.name)}
      </Text>
    </View>
  );
}

/** Where the side rail already has the wordmark, the greeting takes its place. */
export function HomeHeader() {
  const { me } = useStudio();
  const unreadCount = useUnreadCount();
  const isWide = useIsWide();
  const go = useGo();

  return (
    <View className="gap-3">
      <View className="-mr-1 flex-row items-center gap-1">
        <View className="flex-1">{isWide ? <Greeting /> : <Wordmark />}</View>
        <IconButton
          icon="notifications-outline"
          label="Open notifications"
          badgeCount={unreadCount}
          onPress={() => go.to('notifications')}
        />
        <Pressable
          role="button"
          aria-label={`Open settings for ${initialsOf(me.name)}`}
          onPress={() => go.to('settings')}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <Avatar name={me.name} />
        </Pressable>
      </View>
      {!isWide && <Greeting />}
    </View>
  );
}
