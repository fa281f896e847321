import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CaptureHeading } from '@/components/voice/capture-heading';
import { CaptureListening } from '@/components/voice/capture-listening';
import { CaptureProblem } from '@/components/voice/capture-problem';
import { CaptureReview } from '@/components/voice/capture-review';
import { COLORS } from '@/constants/theme';
import type { Capture } from '@/stores/voice/capture-store';
import { cancelCapture } from '@/stores/voice/listen';

type CaptureCardProps = { capture: Capture };

export function CaptureCard({ capture }: CaptureCardProps) {
  return (
    <View className="w-full max-w-md gap-3 self-center rounded-3xl border border-lavender/35 bg-card p-5">
      {capture.phase === 'listening' && <CaptureListening listening={capture} />}
      {capture.phase === 'transcribing' && (
        <>
          <CaptureHeading title="Writing it down" accent="lavender" />
          <View className="h-16 justify-center rounded-2xl bg-well">
            <ActivityIndicator aria-hidden color={COLORS.lavender} />
          </View>
          <Button look="outline" label="Discard" onPress={cancelCapture} />
        </>
      )}
      {capture.phase === 'review' && <CaptureReview transcript={capture} />}
      {capture.phase === 'problem' && <CaptureProblem problem={capture} />}
    </View>
  );
}
