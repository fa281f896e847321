import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-records';
import { StudioContext } from '@/hooks/use-studio';
import { DeadEndScreen } from '@/screens/system/DeadEndScreen';
import { StartingScreen } from '@/screens/system/StartingScreen';
import { useCopyStore } from '@/stores/copy-store';
import { rememberStudio, useSessionStore } from '@/stores/session-store';
import { openStudio, retrySync } from '@/stores/studio-sync';
import { dayIn } from '@domain/rules/dates';

type StudioGuardProps = { studioId: string; children: ReactNode };

/** Opens the studio in the address, and shows its children to its active members. */
export function StudioGuard({ studioId, children }: StudioGuardProps) {
  const userId = useSessionStore((state) => state.account?.id);
  const studio = useCopyStore((state) => state.studio);
  const isDenied = useCopyStore((state) => state.isDenied && state.studioId === studioId);
  const error = useCopyStore((state) => state.error);
  const me = useRecord('members', userId);
  const isFocused = useIsFocused();
  const nowMs = useNow();

  useEffect(() => {
    if (!userId || !isFocused) return;
    openStudio(userId, studioId);
    rememberStudio(studioId);
  }, [userId, studioId, isFocused]);

  if (isDenied) return <DeadEndScreen reason="noAccess" />;
  if (studio?.id !== studioId || !me?.active)
    return <StartingScreen error={error} retry={retrySync} />;

  const today = dayIn(studio.timeZone, nowMs);
  return (
    <StudioContext value={{ studio, me, today, isStudioOwner: me.role === 'owner' }}>
      {children}
    </StudioContext>
  );
}
