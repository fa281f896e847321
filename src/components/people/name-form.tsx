import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { profileFields } from '@domain/schemas/studio';

type NameFormProps = { name: string; submitLabel: string; onSaved?: () => void };

export function NameForm({ name, submitLabel, onSaved }: NameFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: { displayName: name },
  });
  const saving = useTask(handleSubmit((fields) => call('saveProfile', fields).then(onSaved)));

  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label="Your name"
        hint="Colleagues see it on your records and messages, and clients on your mail."
        kind="name"
        autoComplete="name"
        onSubmitEditing={() => saving.run()}
      />
      <Button label={submitLabel} onPress={saving.run} isBusy={saving.isBusy} />
    </>
  );
}
