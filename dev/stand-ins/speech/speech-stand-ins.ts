import { speakWithFlite } from '@dev/stand-ins/speech/flite';
import { EXAMPLE_PHRASES } from '@dev/stand-ins/speech/phrases';
import { recognise } from '@dev/stand-ins/speech/recognise';
import type { SpeechPorts } from '@server/ports/speech';

export function speechStandIns(): SpeechPorts {
  return {
    recogniser: { transcribe: recognise, setPhrases: EXAMPLE_PHRASES },
    speaker: { speak: speakWithFlite },
  };
}
