import { Redirect, useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-records';
import { StudioContext } from '@/hooks/use-studio';
import { DeadEndScreen } from '@/screens/system/DeadEndScreen';
import { usePreloadedScreens } from '@/screens/system/deferred-screen';
import { StartingScreen } from '@/screens/system/StartingScreen';
import { removeValues, studioKeyPrefix } from '@/services/device/saved-values';
import { useCopyStore } from '@/stores/copy-store';
import { resumePush } from '@/stores/push-store';
import { rememberStudio, retryProfile, useSessionStore } from '@/stores/session-store';
import { openStudio, retrySync } from '@/stores/studio-sync';
import { dayIn } from '@domain/rules/dates';

type StudioGuardProps = { studioId: string; children: ReactNode };

/** Opens the studio in the address, and shows its children to its active members. */
export function StudioGuard({ studioId, children }: StudioGuardProps) {
  const userId = useSessionStore((state) => state.account?.id);
  const isDeparting = useSessionStore((state) => state.departingStudioId === studioId);
  const studio = useCopyStore((state) => state.studio);
  const isDenied = useCopyStore((state) => state.isDenied && state.studioId === studioId);
  const error = useCopyStore((state) => state.error);
  const me = useRecord('members', userId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const role = studio?.id === studioId ? me?.role : undefined;
  // After a sign-in the whole frame is new, so it is drawn in slices while the first sync goes on.
  const isDrawn = useDeferredValue(role !== undefined);
  usePreloadedScreens(role !== undefined);

  useEffect(() => {
    if (!userId || !isFocused) return;
    void openStudio(userId, studioId);
    rememberStudio(studioId);
  }, [userId, studioId, isFocused]);

  // The demotion may have come while the app was closed, so every start as a member does this.
  useEffect(() => {
    if (userId && role === 'member')
      void removeValues(`${studioKeyPrefix(userId, studioId)}live/owner/`);
  }, [userId, studioId, role]);

  useEffect(() => {
    if (userId && role && isOnline) void resumePush(userId);
  }, [userId, role, isOnline]);

  // The profile changes in the write that ends access, and that update can be lost among the refused listeners.
  useEffect(() => {
    if (isDenied) retryProfile();
  }, [isDenied]);

  if (isDenied)
    return isDeparting ? <Redirect href="/studios" /> : <DeadEndScreen reason="noAccess" />;
  if (studio?.id !== studioId || !me?.active || !isDrawn)
    return <StartingScreen error={error} retry={retrySync} />;

  const today = dayIn(studio.timeZone, nowMs);
  return (
    <StudioContext value={{ studio, me, today, isStudioOwner: me.role === 'owner' }}>
      {children}
    </StudioContext>
  );
}
