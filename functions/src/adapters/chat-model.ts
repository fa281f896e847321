import { MODEL_TIMEOUT_MS } from '@domain/limits/assistant';
import type { Engine } from '@server/adapters/engine';
import { toolCallsInText } from '@server/adapters/tool-calls-in-text';
import type { ChatModel } from '@server/ports/model';

/** A server with OpenAI's `POST /v1/chat/completions`. */
export function createChatModel(engine: Engine, timeoutMs = MODEL_TIMEOUT_MS): ChatModel {
  return {
    timeoutMs,
    async load() {
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const { wrapLanguageModel } = await import('ai');
      const provider = createOpenAICompatible({
        name: 'lintel',
        baseURL: `${engine.url}/v1`,
        apiKey: engine.key,
      });
      return wrapLanguageModel({
        model: provider.chatModel(engine.model),
        middleware: toolCallsInText,
      });
    },
  };
}
