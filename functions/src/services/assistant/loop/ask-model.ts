import type { ModelMessage } from 'ai';

import { replyIdFor } from '@domain/schemas/conversations';
import type { ChatModel } from '@server/ports/model';
import { attachmentParts } from '@server/services/assistant/loop/attachment-parts';
import {
  historyMessages,
  systemPrompt,
  userText,
} from '@server/services/assistant/loop/model-prompt';
import { ModelFailure, streamModel } from '@server/services/assistant/loop/stream-model';
import { createToolSet } from '@server/services/assistant/loop/tool-set';
import { findReplyActions } from '@server/services/assistant/reply/reply-document';
import type { Turn } from '@server/services/assistant/turn';
import { paragraphs } from '@server/services/assistant/wording/markdown';

const PROMPT_TOO_LONG = 400;
const NO_PHOTOS_NOTE = 'The language model did not accept the photos, so it has not seen them.';

/** Where the server refuses the request, asks again without the photos, then without the history. */
export async function askModel(turn: Turn, chatModel: ChatModel, onText: (text: string) => void) {
  const { studio, conversation, message } = turn;
  const place = { studioId: studio.id, conversationId: conversation.id };
  const [model, attached, earlier] = await Promise.all([
    chatModel.load(),
    attachmentParts(turn),
    findReplyActions(place, replyIdFor(message.id)),
  ]);
  // On a retry, a model may ask again in other words for what it has already done.
  const autonomy = earlier.length > 0 ? 'ask_all' : studio.autonomy;
  const words = { type: 'text' as const, text: userText(turn, message) };
  const run = {
    model,
    system: systemPrompt(turn, earlier),
    tools: createToolSet({ ...turn, studio: { ...studio, autonomy } }),
    timeoutMs: chatModel.timeoutMs,
    signal: turn.signal,
    onText,
  };

  async function ask(history: ModelMessage[], parts: typeof attached): Promise<string> {
    try {
      const question = { role: 'user' as const, content: [...parts, words] };
      return await streamModel({ ...run, messages: [...history, question] });
    } catch (error) {
      const status = error instanceof ModelFailure && error.status;
      if (!status || turn.draft.actions.length > 0) throw error;

      const texts = parts.filter(({ type }) => type === 'text');
      if (texts.length < parts.length) return paragraphs(await ask(history, texts), NO_PHOTOS_NOTE);
      if (status !== PROMPT_TOO_LONG) throw error;
      if (history.length > 0) return ask([], parts);
      throw new ModelFailure('refused the request, which may be too long for it');
    }
  }
  return ask(historyMessages(turn), attached);
}
