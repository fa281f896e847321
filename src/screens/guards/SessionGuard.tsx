import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { StartingScreen } from '@/screens/system/StartingScreen';
import { retryProfile, useSessionStore } from '@/stores/session-store';

function ToSignIn() {
  const hasLeft = useSessionStore((state) => state.hasLeft);
  // Held, since the address changes as soon as the redirect begins.
  const [next] = useState(useUnstableGlobalHref());
  return (
    <Redirect href={{ pathname: '/sign-in', params: hasLeft || next === '/' ? {} : { next } }} />
  );
}

type SessionGuardProps = { children: ReactNode };

/** Shows its children once the user and their profile are known. Otherwise, sign-in leads back here. */
export function SessionGuard({ children }: SessionGuardProps) {
  const { isRestoring, account, profile, profileError } = useSessionStore();
  if (!isRestoring && !account) return <ToSignIn />;
  if (profile === undefined) return <StartingScreen error={profileError} retry={retryProfile} />;
  return children;
}
