import type {
  LanguageModelV3,
  LanguageModelV3Prompt,
  LanguageModelV3StreamPart,
  LanguageModelV3Usage,
} from '@ai-sdk/provider';
import { simulateReadableStream } from 'ai';

import type { Step } from '@server/services/assistant/interpreter/respond';
import { paragraphs } from '@server/services/assistant/wording/markdown';

const NO_TOKENS: LanguageModelV3Usage = {
  inputTokens: { total: 0, noCache: 0, cacheRead: 0, cacheWrite: 0 },
  outputTokens: { total: 0, text: 0, reasoning: 0 },
};

function finish(unified: 'stop' | 'tool-calls'): LanguageModelV3StreamPart {
  return { type: 'finish', finishReason: { unified, raw: undefined }, usage: NO_TOKENS };
}

function resultsIn(prompt: LanguageModelV3Prompt) {
  const parts = prompt.flatMap((message) => (message.role === 'tool' ? message.content : []));
  return new Map(
    parts.flatMap((part) =>
      part.type === 'tool-result' && part.output.type === 'text'
        ? [[part.toolCallId, part.output.value]]
        : [],
    ),
  );
}

function nextParts(steps: Step[], prompt: LanguageModelV3Prompt): LanguageModelV3StreamPart[] {
  const calls = steps.flatMap((step, index): LanguageModelV3StreamPart[] => {
    if (typeof step === 'string') return [];
    const input = JSON.stringify(step.input);
    return [{ type: 'tool-call', toolCallId: String(index), toolName: step.tool, input }];
  });
  if (calls.length > 0 && prompt.at(-1)?.role === 'user') return [...calls, finish('tool-calls')];

  const results = resultsIn(prompt);
  const texts = steps.map((step, index) =>
    typeof step === 'string' ? step : results.get(String(index)),
  );
  return [
    { type: 'text-start', id: 'reply' },
    { type: 'text-delta', id: 'reply', delta: paragraphs(...new Set(texts)) },
    { type: 'text-end', id: 'reply' },
    finish('stop'),
  ];
}

/** The interpreter's steps as a model: first its tool calls, then their results as the reply. */
export function interpreterModel(steps: Step[]): LanguageModelV3 {
  return {
    specificationVersion: 'v3',
    provider: 'lintel',
    modelId: 'interpreter',
    supportedUrls: {},
    doGenerate: () => Promise.reject(new Error('The interpreter only streams.')),
    doStream: async ({ prompt }) => ({
      stream: simulateReadableStream({
        chunks: nextParts(steps, prompt),
        initialDelayInMs: null,
        chunkDelayInMs: null,
      }),
    }),
  };
}
