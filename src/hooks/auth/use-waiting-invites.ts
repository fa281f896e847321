import { useAppState } from '@react-native-community/hooks';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFormTask } from '@/hooks/auth/use-form-task';
import { useIsOnline } from '@/hooks/use-is-online';
import { call } from '@/stores/server-calls';
import type { WaitingInvite } from '@domain/contracts/people';

/** The invites for the user's address, looked up again whenever they come back to the app. */
export function useWaitingInvites() {
  const [invites, setInvites] = useState<WaitingInvite[]>([]);
  const checking = useFormTask(async () => setInvites(await call('listMyInvites', {})));
  const check = useEffectEvent(checking.run);
  const isOnline = useIsOnline();
  const isInView = useAppState() !== 'background';

  useEffect(() => {
    if (isOnline && isInView) void check();
  }, [isOnline, isInView]);

  return { invites, checking };
}
