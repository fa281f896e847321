import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { SocialButtons } from '@/components/auth/social-buttons';
import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { useGuestRoutes } from '@/hooks/auth/use-guest-routes';
import { signUpWithEmail } from '@/services/auth/email-sign-in';
import { sendVerification } from '@/services/auth/email-verification';
import { showErrorToast } from '@/services/feedback/toast';
import { PASSWORD_MIN_CHARS } from '@domain/limits/people';
import { type Credentials, signUpFields } from '@domain/schemas/credentials';

async function signUp(credentials: Credentials) {
  await signUpWithEmail(credentials);
  // This screen has gone by now, and the next one can send the link again.
  await sendVerification().catch(showErrorToast);
}

export function SignUpScreen() {
  const goTo = useGuestRoutes();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpFields),
    defaultValues: { email: '', password: '' },
  });
  const signingUp = useFormTask(signUp);
  const submit = handleSubmit((credentials) => signingUp.run(credentials));

  return (
    <CentredPage
      title="Create your account"
      message="If you were invited to a studio, use the address that the invite came to."
      below={
        <Button look="text" label="I already have an account" onPress={() => goTo('/sign-in')} />
      }
    >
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
        hint={`At least ${PASSWORD_MIN_CHARS} characters`}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {signingUp.error ? <Notice message={signingUp.error} /> : null}
      <Button label="Create account" onPress={submit} isBusy={signingUp.isBusy} />
      <SocialButtons />
    </CentredPage>
  );
}
