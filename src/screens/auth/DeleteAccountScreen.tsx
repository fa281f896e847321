import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { proveIdentity } from '@/services/auth/prove-identity';
import { socialProviders } from '@/services/auth/social-providers';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import type { Account } from '@/services/auth/watch-account';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { signOut } from '@/stores/session-store';
import { sentenceCase } from '@domain/rules/words';
import { type Credentials, signInFields } from '@domain/schemas/credentials';

async function deleteAccount(proof: Credentials | SocialSignIn | undefined) {
  if (proof && !(await proveIdentity(proof))) return;
  await call('deleteAccount', {});
  await signOut();
  showToast('Your account was deleted');
}

function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type DeleteAccountScreenProps = { account: Account };

export function DeleteAccountScreen({ account: { email, providerIds } }: DeleteAccountScreenProps) {
  const hasPassword = providerIds.includes('password');
  const social = socialProviders().find(({ provider }) => providerIds.includes(`${provider}.com`));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFields),
    defaultValues: { email, password: '' },
  });
  const deleting = useFormTask(() =>
    hasPassword ? handleSubmit(deleteAccount)() : deleteAccount(social),
  );

  return (
    <CentredPage
      title="Delete your account"
      message={`This deletes the account ${email} and your private conversations, and cannot be undone.`}
    >
      <Text tone="soft">
        You leave each of your studios. A studio owner takes over your records, and your name stays
        on your hours and earlier work.
      </Text>
      {hasPassword && (
        <FormText
          control={control}
          name="password"
          label="Password"
          hint="To confirm that it is you."
          kind="password"
          autoComplete="current-password"
        />
      )}
      {!hasPassword && social && (
        <Text tone="soft">
          {sentenceCase(social.provider)} will ask you to confirm that it is you.
        </Text>
      )}
      {deleting.error ? <Notice message={deleting.error} /> : null}
      <Button
        look="danger"
        label="Delete my account"
        onPress={deleting.run}
        isBusy={deleting.isBusy}
      />
      <Button
        look="outline"
        label="Keep my account"
        onPress={goBack}
        isDisabled={deleting.isBusy}
      />
    </CentredPage>
  );
}
