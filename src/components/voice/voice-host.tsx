import { useAudioRecorder } from 'expo-audio';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/ui/overlay';
import { CaptureCard } from '@/components/voice/capture-card';
import { RECORDING_OPTIONS } from '@/services/voice/record';
import { useCaptureStore } from '@/stores/voice/capture-store';
import { cancelCapture } from '@/stores/voice/listen';
import { stopPlayback } from '@/stores/voice/playback-store';

/** Holds the one recorder, and shows the capture card for whichever mic was pressed. */
export function VoiceHost() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const capture = useCaptureStore((state) => state.capture);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    useCaptureStore.setState({ recorder });
    return cancelCapture;
  }, [recorder]);

  // A spoken reply ends when its screen is left, since its Stop button is there.
  const pathname = usePathname();
  useEffect(() => stopPlayback, [pathname]);

  if (!capture) return null;

  // A modal would take the touch away from the finger that holds the mic.
  if (capture.phase === 'listening' && capture.grip !== 'free') {
    return (
      <View className="pointer-events-none absolute inset-0 justify-center bg-page/70 p-5">
        <CaptureCard capture={capture} />
      </View>
    );
  }
  return (
    <Overlay label="Voice" onClose={cancelCapture}>
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 bg-page/70"
        style={{ paddingTop: top }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center p-5"
        >
          <CaptureCard capture={capture} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
