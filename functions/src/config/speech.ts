import type { Environment } from '@server/config/environment';
import type { SpeechPorts } from '@server/ports/speech';

export function configureSpeech(_environment: Environment): SpeechPorts {
  return {};
}
