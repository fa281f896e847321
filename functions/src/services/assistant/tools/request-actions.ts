import { hash } from 'node:crypto';

import type { CollectionName } from '@domain/collections';
import type { ActionKindName, ActionPayload } from '@domain/contracts/actions';
import { Refusal } from '@domain/contracts/errors';
import { BULK_MAX_RECORDS } from '@domain/limits/assistant';
import { replyIdFor } from '@domain/schemas/conversations';
import { requestAction, type RequestOutcome } from '@server/services/actions/request-action';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import type { ToolResult, ToolTurn } from '@server/services/assistant/tools/tool';
import { bullets, eitherOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';
import { memberName } from '@server/services/assistant/wording/record-lines';

type Wish<K extends ActionKindName> = {
  payload: ActionPayload<K>;
  /** Names what an edit sets. A retry of "10% off" comes to another value, and must still act once. */
  key?: string;
  /** What to say if it runs at once. */
  done?: (targetId: string) => string;
};

function tell(turn: ToolTurn, outcome: RequestOutcome, done?: (targetId: string) => string) {
  const { state, approverIds, targetId, isRepeat } = outcome;
  const title = escapeMarkdown(outcome.title);
  if (state === 'executed') return done && !isRepeat ? done(targetId) : `Done: ${title}.`;
  if (state !== 'proposed') return `“${title}” was asked for before, and is now ${state}.`;

  // The reply is kept, so it must stay true after the card is decided.
  const approvers = approverIds.includes(turn.me.id)
    ? 'you'
    : eitherOf(approverIds.map((id) => memberName(turn, id)));
  return `I have asked ${approvers} to approve “${title}”.`;
}

/** The same in every attempt at a reply. A key that comes up again gets the next id. */
function requestIdOf(turn: ToolTurn, key: string): string {
  const id = hash('sha256', `${turn.conversation.id}/${turn.message.id}/${key}`).slice(0, 32);
  return turn.draft.actions.some((action) => action.id === id) ? requestIdOf(turn, id) : id;
}

/** How every tool changes anything: one action for each wish, which runs or waits by the rules. */
export async function requestActions<K extends ActionKindName>(
  turn: ToolTurn,
  kind: K,
  target: CollectionName,
  wishes: Wish<K>[],
): Promise<ToolResult> {
  const { conversation, message, draft, callKey } = turn;
  if (draft.actions.length + wishes.length > BULK_MAX_RECORDS) {
    throw new Refusal(
      'resource-exhausted',
      `I change at most ${BULK_MAX_RECORDS} records for one message. Ask for fewer at a time.`,
    );
  }

  const assistant = {
    conversationId: conversation.id,
    messageId: replyIdFor(message.id),
    participantIds: conversation.participantIds,
    // Counting the whole turn keeps a model from making a bulk change as many single ones.
    inBulk: wishes.length > 1 || draft.actions.length > 0,
  };
  const lines: string[] = [];
  const targetIds: string[] = [];

  for (const [index, { payload, key, done }] of wishes.entries()) {
    if (turn.signal.aborted) break;
    const requestId = requestIdOf(turn, key ?? `${callKey}/${index}`);
    try {
      const outcome = await requestAction(turn, { requestId, kind, payload, assistant });
      draft.actions.push(outcome);
      targetIds.push(outcome.targetId);
      lines.push(tell(turn, outcome, done));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      lines.push(escapeMarkdown(error.message));
    }
  }

  turn.records.expire();
  const type = RECORD_TYPES.find((name) => name === target);
  return {
    text: lines.length > 1 ? bullets(lines, String) : (lines[0] ?? 'There is nothing to change.'),
    focus: type && targetIds.map((id) => ({ type, id })),
  };
}
