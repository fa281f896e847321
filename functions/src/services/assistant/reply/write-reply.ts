import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import { recordPath } from '@domain/contracts/paths';
import { dayIn } from '@domain/rules/dates';
import { previewOf } from '@domain/rules/message-text';
import type { Memory } from '@server/services/assistant/memory';
import { createRecordReader } from '@server/services/assistant/records/record-cache';
import type { ReplyWriter } from '@server/services/assistant/reply/reply-writer';
import type { Turn } from '@server/services/assistant/turn';
import { previewReply } from '@server/services/conversations/update-preview';
import { notify } from '@server/services/notifications/notify';
import type { StudioContext } from '@server/services/studio/context';
import { speakReply } from '@server/services/voice/speak-reply';

type Asked = Pick<Turn, 'conversation' | 'message' | 'history'> & { memory: Memory };

/** The tool loop's libraries are heavy, and most functions never need them. */
export const loadToolLoop = () => import('@server/services/assistant/loop/run-turn');

async function compose(turn: Turn, onText: (text: string) => void) {
  try {
    const { runTurn } = await loadToolLoop();
    const text = await runTurn(turn, onText);
    return { state: 'done' as const, text, choices: turn.draft.choices };
  } catch (error) {
    if (error instanceof Refusal) return { state: 'failed' as const, error: error.message };
    if (!turn.signal.aborted) logError('A reply failed', error);
    return { state: 'failed' as const, error: 'Something went wrong on the server.' };
  }
}

async function tellOfFinishedTask(turn: Turn, text: string) {
  if (!turn.draft.actions.some(({ state }) => state === 'executed')) return;

  const batch = getFirestore().batch();
  notify(batch, turn, [turn.me.id], {
    type: 'task_done',
    title: 'The assistant finished a task',
    body: previewOf({ role: 'assistant', text, attachments: [] }),
    targetPath: recordPath(turn.studio.id, 'conversations', turn.conversation.id),
    ownersOnly: turn.draft.holdsFinance,
  });
  await batch.commit();
}

/** Runs the turn and ends its reply as done or failed. True where it became the preview. */
export async function writeReply(
  context: StudioContext,
  { memory, ...asked }: Asked,
  { signal, claim, show, finish }: ReplyWriter,
) {
  const { studio, ports } = context;
  const { conversation, message } = asked;
  const draft: Turn['draft'] = { actions: [], choices: [], memory, holdsFinance: false };
  const today = dayIn(studio.timeZone, ports.now());
  const records = createRecordReader(studio);
  const turn = { ...context, ...asked, today, records, signal, claim, draft };

  const ending = await compose(turn, show);
  const actionIds = draft.actions.map(({ id }) => id);
  const cards =
    actionIds.length > 0
      ? {
          actionIds: FieldValue.arrayUnion(...actionIds),
          memory: { ...draft.memory, lastActionIds: actionIds },
        }
      : undefined;

  const isWritten = await finish({ ...ending, memory: draft.memory }, cards);
  if (!isWritten || ending.state !== 'done') return false;

  await Promise.all([
    speakReply(context, conversation.id, message),
    previewReply(context, conversation.id, message, ending.text),
    tellOfFinishedTask(turn, ending.text),
  ]);
  return true;
}
