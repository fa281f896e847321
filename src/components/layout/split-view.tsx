import { Stack } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { BesideDetailContext, DefaultBackContext } from '@/components/layout/screen';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { PARENT_SECTIONS, SECTIONS } from '@/constants/sections';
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
  const hasDetailRef = useRef(hasDetail);
  useEffect(() => {
    hasDetailRef.current = hasDetail;
  }, [hasDetail]);

  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View role="region" aria-label="List" className="w-[380px] border-r border-hairline">
          <ReplacesDetailContext value={hasDetailRef}>
            <BesideDetailContext value={hasDetail}>{list}</BesideDetailContext>
          </ReplacesDetailContext>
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
  const [section] = useState(useStudioRoute()[0] ?? '');
  if (!isWide) {
    const isTab = SECTIONS.some((known) => known.route === section && known.isTab);
    return (
      <DefaultBackContext value={isTab ? undefined : (PARENT_SECTIONS[section] ?? '')}>
        {list}
      </DefaultBackContext>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-page p-5">
      <IconTile icon={icon} accent="soft" />
      <Text tone="soft" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
