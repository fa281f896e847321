import type { LanguageModelV3 } from '@ai-sdk/provider';
import {
  APICallError,
  customProvider,
  type ModelMessage,
  stepCountIs,
  streamText,
  type ToolSet,
} from 'ai';

import { Refusal } from '@domain/contracts/errors';
import { MODEL_MAX_STEPS, REPLY_MAX_CHARS } from '@domain/limits/assistant';

// A model given by its name alone would go to a hosted gateway. This provider knows none, and throws.
globalThis.AI_SDK_DEFAULT_PROVIDER = customProvider({});

export class ModelFailure extends Refusal {
  readonly status?: number;

  constructor(cause: string, status?: number) {
    super('unavailable', `The language model ${cause}.`);
    this.status = status;
  }
}

function toFailure(error: unknown) {
  if (!APICallError.isInstance(error) || error.statusCode === 200)
    return new ModelFailure('broke off its answer');
  if (!error.statusCode) return new ModelFailure('could not be reached');
  return new ModelFailure(`answered with error ${error.statusCode}`, error.statusCode);
}

type ModelRun = {
  model: LanguageModelV3;
  system?: string;
  messages: ModelMessage[];
  tools?: ToolSet;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Gets the whole text so far. */
  onText?: (text: string) => void;
};

async function* partsOf({ model, system, messages, tools, timeoutMs, signal }: ModelRun) {
  // Ends the request too when the reader has had enough.
  const reading = new AbortController();
  try {
    yield* streamText({
      model,
      system,
      messages,
      tools,
      timeout: timeoutMs,
      abortSignal: AbortSignal.any([reading.signal, ...(signal ? [signal] : [])]),
      stopWhen: stepCountIs(MODEL_MAX_STEPS),
      maxRetries: 0,
      // Each error is also a part of the stream, and is handled there.
      onError: () => {},
    }).fullStream;
  } catch (error) {
    throw toFailure(error);
  } finally {
    reading.abort();
  }
}

/** The one tool loop, for the interpreter and for a configured model. Returns the whole text. */
export async function streamModel(run: ModelRun) {
  let text = '';
  let awaitsAnotherStep = false;

  for await (const part of partsOf(run)) {
    if (part.type === 'error') throw toFailure(part.error);
    if (part.type === 'abort') throw new ModelFailure('took too long to answer');
    // A call that the model got wrong comes back as a string, and is the model's to mend.
    if (part.type === 'tool-error' && part.error instanceof Error) throw part.error;
    if (part.type === 'tool-call') awaitsAnotherStep = true;
    if (part.type === 'start-step') {
      awaitsAnotherStep = false;
      text = text && `${text.trimEnd()}\n\n`;
    }
    if (part.type === 'text-delta') {
      text = (text + part.text).trimStart();
      if (text.length > REPLY_MAX_CHARS) return `${text.slice(0, REPLY_MAX_CHARS)}…`;
      if (text) run.onText?.(text);
    }
  }

  if (awaitsAnotherStep) throw new ModelFailure(`did not finish in ${MODEL_MAX_STEPS} steps`);
  if (!text) throw new ModelFailure('gave an empty answer');
  return text.trimEnd();
}
