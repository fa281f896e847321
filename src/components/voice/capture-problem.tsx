import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { CaptureHeading } from '@/components/voice/capture-heading';
import { showErrorToast } from '@/services/feedback/toast';
import { openMicrophoneSettings } from '@/services/voice/microphone-access';
import type { Problem } from '@/stores/voice/capture-store';
import { cancelCapture } from '@/stores/voice/listen';

function goToSettings() {
  cancelCapture();
  openMicrophoneSettings?.().catch(showErrorToast);
}

type CaptureProblemProps = { problem: Problem };

export function CaptureProblem({ problem: { message, isDenied, retry } }: CaptureProblemProps) {
  return (
    <>
      <CaptureHeading title={isDenied ? 'Permission needed' : 'That did not work'} accent="gold" />
      <Text role="alert" tone="soft">
        {message}
      </Text>
      <View className="flex-row gap-3">
        <Button look="outline" label="Close" onPress={cancelCapture} className="flex-1" />
        {retry && <Button label="Try again" onPress={retry} className="flex-1" />}
        {isDenied && openMicrophoneSettings && (
          <Button label="Open settings" onPress={goToSettings} className="flex-1" />
        )}
      </View>
    </>
  );
}
