import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { ReplacesDetailContext } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudioRoute } from '@/hooks/use-studio-route';

type SplitViewProps = {
  /** The list's own route: "crm/leads". */
  route: string;
  list: ReactNode;
};

/** A section's layout. The stack keeps its place at every width, so a rotation loses nothing. */
export function SplitView({ route, list }: SplitViewProps) {
  const isWide = useIsWide();
  const hasDetail = useStudioRoute().join('/') !== route;

  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View role="region" aria-label="List" className="w-[380px] border-r border-hairline">
          <ReplacesDetailContext value={hasDetail}>{list}</ReplacesDetailContext>
        </View>
      )}
      <View role="region" aria-label={isWide ? 'Detail' : 'Content'} className="flex-1">
        <Stack screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'default' }} />
      </View>
    </View>
  );
}

type SplitIndexProps = { list: ReactNode; icon: IconName; hint: string };

/** A section's first screen: the list itself or, with the list beside it, a hint. */
export function SplitIndex({ list, icon, hint }: SplitIndexProps) {
  const isWide = useIsWide();
  if (!isWide) return list;
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-page p-5">
      <IconTile icon={icon} accent="soft" />
      <Text tone="soft" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
