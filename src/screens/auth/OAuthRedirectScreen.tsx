import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';

// At load, since the router rewrites the address that holds Google's answer.
maybeCompleteAuthSession();

/** Shown in Google's pop-up for the moment before the window that opened it closes it. */
export function OAuthRedirectScreen() {
  return (
    <CentredPage
      title="Signing you in"
      message="If this window stays open, try again from sign-in."
    >
      <Button look="outline" label="Go to sign-in" onPress={() => router.replace('/sign-in')} />
    </CentredPage>
  );
}
