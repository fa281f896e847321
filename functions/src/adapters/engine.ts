import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';

import { Refusal } from '@domain/contracts/errors';
import { ENGINE_ANSWER_MAX_BYTES } from '@domain/limits/visuals';
import { unusableAnswer } from '@domain/rules/imaging-engines';

/** A server that the operator runs. `url` is its root, without "/v1". */
export type Engine = { url: string; model: string; key?: string };

type EngineRequest = {
  /** Names the engine in messages: "image". */
  job: string;
  route: string;
  timeoutMs: number;
} & ({ json: object } | { form: Record<string, string | File> });

/** Posts to an engine and returns its answer's bytes. Every failure is a refusal that names its cause. */
export async function postToEngine(engine: Engine, request: EngineRequest) {
  const { Agent, fetch, FormData } = await import('undici');
  const headers: Record<string, string> = engine.key
    ? { authorization: `Bearer ${engine.key}` }
    : {};

  let body: string | InstanceType<typeof FormData>;
  if ('json' in request) {
    headers['content-type'] = 'application/json';
    body = JSON.stringify({ model: engine.model, ...request.json });
  } else {
    body = new FormData();
    for (const [name, value] of Object.entries({ model: engine.model, ...request.form }))
      body.set(name, value);
  }

  // The default agent gives up after 300 s without headers, whatever the signal says.
  const dispatcher = new Agent({
    headersTimeout: 0,
    bodyTimeout: 0,
    maxResponseSize: ENGINE_ANSWER_MAX_BYTES,
  });
  const signal = AbortSignal.timeout(request.timeoutMs);
  const refuse = (cause: string) =>
    new Refusal('unavailable', `The ${request.job} engine ${cause}.`);
  try {
    const response = await fetch(engine.url + request.route, {
      method: 'POST',
      headers,
      body,
      dispatcher,
      signal,
    });
    if (!response.ok) throw refuse(`answered with error ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    if (error instanceof Refusal) throw error;
    warn(`The ${request.job} engine gave no answer`, error);
    throw refuse(signal.aborted ? 'took too long to answer' : 'could not be reached');
  } finally {
    await dispatcher.destroy();
  }
}

/** The same for an engine that answers JSON, which must fit `schema`. */
export async function askEngine<T>(engine: Engine, request: EngineRequest, schema: z.ZodType<T>) {
  const answer = await postToEngine(engine, request);
  try {
    return schema.parse(JSON.parse(answer.toString()));
  } catch {
    throw unusableAnswer(request.job);
  }
}
