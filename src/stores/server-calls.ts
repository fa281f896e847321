import { callServer } from '@/services/firebase/call-server';
import { newId } from '@/services/firebase/new-id';
import { requireOnline } from '@/stores/connection-store';
import { useCopyStore } from '@/stores/copy-store';
import type { ActionKindName, ActionPayload } from '@domain/contracts/actions';
import type { CallInput, CallName } from '@domain/contracts/calls';

/** Calls the server for the open studio. Offline, it refuses at once. */
export async function call<N extends CallName>(name: N, input: CallInput<N>, timeoutMs?: number) {
  requireOnline();
  return callServer(useCopyStore.getState().studioId, name, input, timeoutMs);
}

// A request whose answer was lost may have run. Trying it again reuses its id, so it runs once.
const unansweredIds = new Map<string, string>();

export async function withRequestId<T>(request: unknown, send: (requestId: string) => Promise<T>) {
  const key = JSON.stringify(request);
  const requestId = unansweredIds.get(key) ?? newId();
  unansweredIds.set(key, requestId);

  const answer = await send(requestId);
  unansweredIds.delete(key);
  return answer;
}

export function runAction<K extends ActionKindName>(kind: K, payload: ActionPayload<K>) {
  return withRequestId([kind, payload], (requestId) =>
    call('runAction', { requestId, kind, payload }),
  );
}
