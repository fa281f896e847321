import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SocialButtons } from '@/components/auth/social-buttons';
import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { useGuestRoutes } from '@/hooks/auth/use-guest-routes';
import { appServices } from '@/services/app-services';
import { signInWithEmail } from '@/services/auth/email-sign-in';
import { signInFields } from '@domain/schemas/credentials';

export function SignInScreen() {
  const { quickLogins } = appServices();
  const goTo = useGuestRoutes();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInFields),
    defaultValues: { email: '', password: '' },
  });
  const signingIn = useFormTask(signInWithEmail);
  const submit = handleSubmit((credentials) => signingIn.run(credentials));

  return (
    <CentredPage title="Welcome back" message="Sign in, or create an account if you are new.">
      {quickLogins && (
        <RowGroup>
          {quickLogins.map((login) => (
            <GroupRow
              key={login.email}
              icon="person-circle-outline"
              title={login.label}
              caption={login.caption}
              onPress={() => signingIn.run(login)}
            />
          ))}
        </RowGroup>
      )}
      <FormText
        control={control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {signingIn.error ? <Notice message={signingIn.error} /> : null}
      <Button label="Sign in" onPress={submit} isBusy={signingIn.isBusy} />
      <View className="-mx-4 -my-2 flex-row flex-wrap justify-around">
        <Button look="text" label="Forgot password?" onPress={() => goTo('/reset-password')} />
        <Button look="text" label="Create account" onPress={() => goTo('/sign-up')} />
      </View>
      <SocialButtons />
    </CentredPage>
  );
}
