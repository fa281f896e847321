import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { useFormTask } from '@/hooks/auth/use-form-task';
import { useGuestRoutes } from '@/hooks/auth/use-guest-routes';
import { sendPasswordReset } from '@/services/auth/email-sign-in';
import { resetFields } from '@domain/schemas/credentials';

export function ResetPasswordScreen() {
  const goTo = useGuestRoutes();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetFields),
    defaultValues: { email: '' },
  });
  const sending = useFormTask(async (email: string) => {
    setSentTo(null);
    await sendPasswordReset(email);
    setSentTo(email);
  });
  const submit = handleSubmit(({ email }) => sending.run(email));

  return (
    <CentredPage
      title="Reset your password"
      message="We will email you a link to choose a new one."
      below={<Button look="text" label="Back to sign-in" onPress={() => goTo('/sign-in')} />}
    >
      <FormText
        control={control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        onSubmitEditing={() => submit()}
      />
      {sending.error ? <Notice message={sending.error} /> : null}
      {sentTo ? (
        <Notice
          accent="teal"
          icon="mail-outline"
          message={`If ${sentTo} has an account, the link is on its way.`}
        />
      ) : null}
      <Button label="Send reset link" onPress={submit} isBusy={sending.isBusy} />
    </CentredPage>
  );
}
