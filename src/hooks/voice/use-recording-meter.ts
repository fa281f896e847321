import { useEffect, useState } from 'react';

import { readLevel } from '@/services/voice/record';
import { type Listening, useCaptureStore } from '@/stores/voice/capture-store';
import { finishListening } from '@/stores/voice/listen';

const SAMPLE_MS = 80;
const SILENT_LEVELS = Array<number>(32).fill(0);

/** The running recording's length and latest levels. It ends the recording at its limit. */
export function useRecordingMeter({ startedAt, maxSec }: Listening) {
  const recorder = useCaptureStore((state) => state.recorder);
  const [meter, setMeter] = useState({ elapsedSec: 0, levels: SILENT_LEVELS });

  useEffect(() => {
    if (startedAt === null || !recorder) return;
    const timer = setInterval(() => {
      const elapsedSec = Math.floor((Date.now() - startedAt) / 1000);
      if (elapsedSec >= maxSec) return finishListening();
      const level = readLevel(recorder);
      setMeter(({ levels }) => ({ elapsedSec, levels: [...levels.slice(1), level] }));
    }, SAMPLE_MS);
    return () => clearInterval(timer);
  }, [recorder, startedAt, maxSec]);

  return meter;
}
