import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { type CallName, CALLS } from '@domain/contracts/calls';
import type { CallContract } from '@domain/contracts/define-call';
import { parseOrRefuse, Refusal } from '@domain/contracts/errors';
import { idField } from '@domain/schemas/fields';
import { AREAS } from '@server/handlers/areas';
import type { Ports } from '@server/ports/ports';
import {
  loadStudioContext,
  requireStudioOwner,
  type UserContext,
} from '@server/services/studio/context';

const HANDLERS = new Map(AREAS.flatMap((area) => Object.entries(area.calls ?? {})));
const envelopeSchema = z.object({
  name: z.string(),
  studioId: idField.nullish(),
  input: z.unknown(),
});

async function dispatch({ auth, data }: CallableRequest, ports: Ports) {
  if (!auth) throw new Refusal('unauthenticated', 'Sign in first.');

  const { name, studioId, input } = parseOrRefuse(envelopeSchema, data);
  const handler = HANDLERS.get(name);
  if (!handler)
    throw new Refusal('not-found', 'The server does not know this request. Update Lintel.');

  const contract: CallContract = CALLS[name as CallName];
  const run = (context: unknown) =>
    handler(context as never, parseOrRefuse(contract.input, input) as never);

  if (contract.access === 'user') return run({ ports, token: auth.token } satisfies UserContext);
  if (!studioId) throw new Refusal('invalid-argument', 'Choose a studio first.');

  const context = await loadStudioContext(ports, studioId, auth.uid);
  if (contract.access === 'owner') requireStudioOwner(context.me);
  return run(context);
}

/** Authenticates, parses and runs one call. Only a refusal's message reaches the client. */
export async function handleCall(request: CallableRequest, ports: Ports) {
  try {
    return await dispatch(request, ports);
  } catch (error) {
    if (error instanceof Refusal)
      throw new HttpsError(error.code, error.message, { refusal: error.message });
    throw error;
  }
}
