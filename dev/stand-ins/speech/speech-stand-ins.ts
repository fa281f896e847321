import type { SpeechPorts } from '@server/ports/speech';

export function speechStandIns(): SpeechPorts {
  return {};
}
