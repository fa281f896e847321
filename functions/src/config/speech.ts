import { createEngineRecogniser, createEngineSpeaker } from '@server/adapters/speech-engines';
import { type Environment, readEngine } from '@server/config/environment';
import type { SpeechPorts } from '@server/ports/speech';

export function configureSpeech(environment: Environment): SpeechPorts {
  const speechIn = readEngine(environment, 'SPEECH_IN');
  const speechOut = readEngine(environment, 'SPEECH_OUT');
  return {
    ...(speechIn && { recogniser: createEngineRecogniser(speechIn) }),
    ...(speechOut && {
      speaker: createEngineSpeaker(speechOut, environment.LINTEL_SPEECH_OUT_VOICE),
    }),
  };
}
