import {
  MESSAGES_PER_USER_PER_MINUTE,
  MODEL_TURNS_PER_STUDIO_PER_DAY,
} from '@domain/limits/assistant';
import { understand } from '@server/services/assistant/interpreter/understand';
import { askModel } from '@server/services/assistant/loop/ask-model';
import { interpreterModel } from '@server/services/assistant/loop/interpreter-model';
import { streamModel } from '@server/services/assistant/loop/stream-model';
import { createToolSet } from '@server/services/assistant/loop/tool-set';
import { withoutOpenQuestions } from '@server/services/assistant/memory';
import type { Turn } from '@server/services/assistant/turn';
import { spendAllowance } from '@server/services/studio/spend-allowance';

/** The reply's text. With a model, the interpreter keeps only the questions that it reads in full. */
export async function runTurn(turn: Turn, onText: (text: string) => void) {
  const { draft, ports, signal } = turn;
  // Understanding only reads, so it need not wait for the allowance.
  const [{ steps, choices, memory, isPlainQuestion }] = await Promise.all([
    understand(turn),
    spendAllowance(turn, {
      key: `messages-${turn.me.id}`,
      max: MESSAGES_PER_USER_PER_MINUTE,
      per: 'minute',
      refusal: `That is more than ${MESSAGES_PER_USER_PER_MINUTE} messages in a minute. Wait a moment, then retry.`,
    }),
  ]);
  draft.memory = withoutOpenQuestions(draft.memory);

  if (ports.chatModel && !(isPlainQuestion && turn.message.attachments.length === 0)) {
    await turn.claim();
    await spendAllowance(turn, {
      key: 'model-turns',
      max: MODEL_TURNS_PER_STUDIO_PER_DAY,
      per: 'day',
      refusal: 'The studio has used up its language model for today. Simple questions still work.',
    });
    return askModel(turn, ports.chatModel, onText);
  }

  draft.choices = choices;
  Object.assign(draft.memory, memory);
  return streamModel({
    model: interpreterModel(steps),
    messages: [{ role: 'user', content: turn.message.text }],
    tools: createToolSet(turn),
    signal,
  });
}
