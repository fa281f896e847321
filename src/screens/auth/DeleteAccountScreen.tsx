import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { socialProviders } from '@/services/auth/social-providers';
import type { Account } from '@/services/auth/watch-account';
import { deleteAccount } from '@/stores/delete-account';
import { sentenceCase } from '@domain/rules/words';
import { signInFields } from '@domain/schemas/credentials';

function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type DeleteAccountScreenProps = { account: Account };

export function DeleteAccountScreen({ account: { email, providerIds } }: DeleteAccountScreenProps) {
  const social = socialProviders().find(({ provider }) => providerIds.includes(`${provider}.com`));
  // Only a fresh sign-in with Apple gives the code that revokes it.
  const asksPassword = providerIds.includes('password') && social?.provider !== 'apple';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFields),
    defaultValues: { email, password: '' },
  });
  const deleting = useFormTask(() =>
    asksPassword ? handleSubmit(deleteAccount)() : deleteAccount(social),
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
      {asksPassword && (
        <FormText
          control={control}
          name="password"
          label="Password"
          hint="To confirm that it is you."
          kind="password"
          autoComplete="current-password"
        />
      )}
      {!asksPassword && social && (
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
