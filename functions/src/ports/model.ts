import type { LanguageModelV3 } from '@ai-sdk/provider';

export type ChatModel = {
  /** Loads the client's library, which a server with no model never needs. */
  load(): Promise<LanguageModelV3>;
  /** For a whole reply, with all its steps. */
  timeoutMs: number;
};

export type ModelPorts = { chatModel?: ChatModel };
