import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { CaptureHeading } from '@/components/voice/capture-heading';
import { useTask } from '@/hooks/use-task';
import { describeError } from '@/services/firebase/describe-error';
import { showCapture, useCaptureStore } from '@/stores/voice/capture-store';
import { cancelCapture } from '@/stores/voice/listen';
import type { Transcript } from '@domain/contracts/conversations';
import { MESSAGE_MAX_CHARS } from '@domain/limits/conversations';

type CaptureReviewProps = { transcript: Transcript };

export function CaptureReview({ transcript }: CaptureReviewProps) {
  const [text, setText] = useState(transcript.text);
  const [error, setError] = useState<string>();
  const onSend = useCaptureStore((state) => state.onSend);
  const hearsSetPhrases = useCaptureStore(({ setup }) => Boolean(setup?.setPhrases));
  const sending = useTask(
    async () => {
      await onSend?.({ text: text.trim(), receipt: transcript.receipt });
      showCapture(null);
    },
    (failure) => setError(describeError(failure)),
  );

  return (
    <>
      <CaptureHeading title="Check and send" accent="teal" />
      <TextField
        kind="long"
        label="What you said"
        hint={
          hearsSetPhrases ? 'The local preview hears only set phrases, and can mishear.' : undefined
        }
        error={error}
        value={text}
        onChangeText={setText}
        maxLength={MESSAGE_MAX_CHARS}
      />
      <View className="flex-row gap-3">
        <Button look="outline" label="Discard" onPress={cancelCapture} className="flex-1" />
        <Button
          label="Send"
          onPress={sending.run}
          isBusy={sending.isBusy}
          isDisabled={text.trim() === ''}
          className="flex-1"
        />
      </View>
    </>
  );
}
