import { httpsCallable } from 'firebase/functions';

import { firebase } from '@/services/firebase/client';
import type { CallInput, CallName, CallOutput } from '@domain/contracts/calls';

export async function callServer<N extends CallName>(
  studioId: string | null,
  name: N,
  input: CallInput<N>,
  timeoutMs?: number,
) {
  const api = httpsCallable<unknown, CallOutput<N>>(firebase().functions, 'lintel-api', {
    timeout: timeoutMs,
  });
  // The SDK sends an undefined field as null, which an optional field would refuse.
  const { data } = await api({ name, studioId, input: JSON.parse(JSON.stringify(input)) });
  return data;
}
