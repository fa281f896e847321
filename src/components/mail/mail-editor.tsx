import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useTask } from '@/hooks/use-task';
import { call, withRequestId } from '@/stores/server-calls';
import { mailWordingSchema } from '@domain/contracts/assistant';
import type { MailPreview } from '@domain/schemas/action';

const BODY_SIZE = { height: 240 };

type MailEditorProps = {
  actionId: string;
  mail: MailPreview;
  /** With the id of the proposal that now holds the mail. */
  onClose: (actionId: string) => void;
};

export function MailEditor({ actionId, mail: { to, subject, body }, onClose }: MailEditorProps) {
  const { form, clearDraft, discardDraft } = useDraftForm(`mail/${actionId}`, mailWordingSchema, {
    subject,
    body,
  });

  const saving = useTask(
    form.handleSubmit(async (wording) => {
      const isSame = wording.subject === subject && wording.body === body;
      const saved = isSame
        ? { actionId }
        : await withRequestId([actionId, wording], (requestId) =>
            call('reviseMail', { ...wording, actionId, requestId }),
          );
      clearDraft();
      onClose(saved.actionId);
    }),
  );

  async function cancel() {
    if (await discardDraft()) onClose(actionId);
  }

  return (
    <View className="gap-3">
      <Text variant="caption">To {to}. Nothing is sent until it is approved.</Text>
      <FormText control={form.control} name="subject" label="Subject" autoFocus />
      <FormText
        control={form.control}
        name="body"
        label="Email text"
        kind="long"
        style={BODY_SIZE}
      />
      <View className="flex-row gap-3">
        <Button
          look="outline"
          label="Cancel"
          onPress={cancel}
          isDisabled={saving.isBusy}
          className="flex-1"
        />
        <Button
          label="Save"
          onPress={() => saving.run()}
          isBusy={saving.isBusy}
          className="flex-1"
        />
      </View>
    </View>
  );
}
