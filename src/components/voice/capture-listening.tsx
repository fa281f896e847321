import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { CaptureHeading } from '@/components/voice/capture-heading';
import { SetPhrases } from '@/components/voice/set-phrases';
import { Waveform } from '@/components/voice/waveform';
import { useRecordingMeter } from '@/hooks/voice/use-recording-meter';
import type { Listening } from '@/stores/voice/capture-store';
import { cancelCapture, finishListening } from '@/stores/voice/listen';
import { formatDuration } from '@domain/rules/duration';
import { joinFacts } from '@domain/rules/words';

function statusOf({ grip, startedAt }: Listening) {
  if (grip === 'away') return { title: 'Let go to cancel', accent: 'soft' } as const;
  if (startedAt === null) return { title: 'Opening the microphone', accent: 'gold' } as const;
  return { title: 'Listening', accent: 'red' } as const;
}

type CaptureListeningProps = { listening: Listening };

export function CaptureListening({ listening }: CaptureListeningProps) {
  const { elapsedSec, levels } = useRecordingMeter(listening);
  const { grip, maxSec } = listening;
  // Seconds read on a clock as minutes do.
  const timer = `${formatDuration(elapsedSec)} / ${formatDuration(maxSec)}`;

  return (
    <>
      <CaptureHeading {...statusOf(listening)} aside={timer} />
      <Waveform levels={levels} isMuted={grip === 'away'} />
      <Text variant="caption" className="text-center">
        {joinFacts(grip !== 'free' && 'Slide away to cancel', '1 credit a minute')}
      </Text>
      <SetPhrases />
      {grip === 'free' && (
        // Done comes first, so that it takes the focus and the same key ends the recording.
        <View className="flex-row-reverse gap-3">
          <Button label="Done" onPress={finishListening} className="flex-1" />
          <Button look="outline" label="Cancel" onPress={cancelCapture} className="flex-1" />
        </View>
      )}
    </>
  );
}
