import { useAppState } from '@react-native-community/hooks';
import { useEffect } from 'react';

import { AccountFooter } from '@/components/auth/account-footer';
import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTask } from '@/hooks/use-task';
import { checkVerification, sendVerification } from '@/services/auth/email-verification';
import { showToast } from '@/services/feedback/toast';
import { Refusal } from '@domain/contracts/errors';

const CHECK_EVERY_MS = 3000;

async function requireVerified() {
  if (!(await checkVerification()))
    throw new Refusal('failed-precondition', 'Not verified yet. Look in your spam folder too.');
}

type VerifyEmailScreenProps = { email: string };

export function VerifyEmailScreen({ email }: VerifyEmailScreenProps) {
  const checking = useFormTask(requireVerified);
  const sending = useTask(() =>
    sendVerification().then(() => showToast('A new link is on its way')),
  );
  const isOnline = useIsOnline();
  const isInView = useAppState() === 'active';

  // The link is opened elsewhere, and Auth does not tell a running app of it.
  useEffect(() => {
    if (!isOnline || !isInView) return;
    const timer = setInterval(() => checkVerification().catch(console.warn), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline, isInView]);

  return (
    <CentredPage
      title="Verify your email"
      message={`Open the link that we sent to ${email}. Lintel then carries on by itself.`}
      below={<AccountFooter />}
    >
      {checking.error ? <Notice message={checking.error} /> : null}
      <Button label="I have opened the link" onPress={checking.run} isBusy={checking.isBusy} />
      <Button look="outline" label="Send it again" onPress={sending.run} isBusy={sending.isBusy} />
    </CentredPage>
  );
}
