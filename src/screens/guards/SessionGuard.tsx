import type { ReactNode } from 'react';

import { VerifyEmailScreen } from '@/screens/auth/VerifyEmailScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { SignedInGuard } from '@/screens/guards/SignedInGuard';
import { StartingScreen } from '@/screens/system/StartingScreen';
import { retryProfile, useSessionStore } from '@/stores/session-store';

type SessionGuardProps = { children: ReactNode };

/** Shows its children to a verified user with a profile. The missing steps keep the address, so a link survives them. */
export function SessionGuard({ children }: SessionGuardProps) {
  const { profile, profileError, offeredName } = useSessionStore();
  return (
    <SignedInGuard>
      {(account) => {
        if (!account.isVerified) return <VerifyEmailScreen email={account.email} />;
        if (profile === null) return <WelcomeScreen offeredName={offeredName || account.name} />;
        return profile ? children : <StartingScreen error={profileError} retry={retryProfile} />;
      }}
    </SignedInGuard>
  );
}
