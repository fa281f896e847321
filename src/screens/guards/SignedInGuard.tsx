import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Account } from '@/services/auth/watch-account';
import { useSessionStore } from '@/stores/session-store';

function ToSignIn() {
  const hasLeft = useSessionStore((state) => state.hasLeft);
  const href = useUnstableGlobalHref();
  // Held, since the address changes as soon as the redirect begins.
  const [params] = useState(hasLeft || href === '/' ? {} : { next: href });
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

type SignedInGuardProps = { children: (account: Account) => ReactNode };

/** Shows its children to anyone who is signed in. Otherwise, sign-in leads back here. */
export function SignedInGuard({ children }: SignedInGuardProps) {
  const isRestoring = useSessionStore((state) => state.isRestoring);
  const account = useSessionStore((state) => state.account);
  if (account) return children(account);
  return isRestoring ? null : <ToSignIn />;
}
