import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useTask } from '@/hooks/use-task';
import { appServices } from '@/services/app-services';
import { signInWithEmail } from '@/services/auth/email-sign-in';
import { describeError } from '@/services/firebase/describe-error';
import { emailField } from '@domain/schemas/fields';

const credentialsSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen() {
  const { quickLogins } = appServices();
  const [error, setError] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signingIn = useTask(signInWithEmail, (failure) => setError(describeError(failure)));
  const submit = handleSubmit((credentials) => signingIn.run(credentials));

  return (
    <CentredPage
      title="Welcome back"
      message="Your studio and its assistant are ready."
      below={
        quickLogins && (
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
        )
      }
    >
      <FormText control={control} name="email" label="Email" kind="email" autoComplete="email" />
      <FormText
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {error && !signingIn.isBusy ? <Notice message={error} /> : null}
      <Button label="Sign in" onPress={submit} isBusy={signingIn.isBusy} />
    </CentredPage>
  );
}
