import { type Href, Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useNextPath } from '@/hooks/auth/use-next-path';
import { usePreloadedScreens } from '@/screens/system/deferred-screen';
import { useSessionStore } from '@/stores/session-store';

type GuestGuardProps = { children: ReactNode };

/** Shows its children until the user is signed in, then opens the link that brought them. */
export function GuestGuard({ children }: GuestGuardProps) {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const next = useNextPath();
  usePreloadedScreens();

  // The sign-out is over, so a link that is opened from here on is followed again.
  useEffect(() => useSessionStore.setState({ hasLeft: false }), []);

  if (!isSignedIn) return children;
  return <Redirect href={(next ?? '/') as Href} />;
}
