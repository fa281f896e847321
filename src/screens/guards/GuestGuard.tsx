import { type Href, Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useSessionStore } from '@/stores/session-store';

/** One of the app's own paths. "//host" and the like would lead out of it. */
const OWN_PATH = /^\/\w/;

type GuestGuardProps = { children: ReactNode };

/** Shows its children until the user is signed in, then opens the link that brought them. */
export function GuestGuard({ children }: GuestGuardProps) {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const { next } = useLocalSearchParams();

  // The sign-out is over, so a link that is opened from here on is followed again.
  useEffect(() => useSessionStore.setState({ hasLeft: false }), []);

  if (!isSignedIn) return children;
  return <Redirect href={(typeof next === 'string' && OWN_PATH.test(next) ? next : '/') as Href} />;
}
