import { createHash } from 'node:crypto';

import type { CollectionName } from '@domain/collections';
import type { ActionKindName, ActionPayload } from '@domain/contracts/actions';
import type { ActionOutcome } from '@domain/contracts/core';
import { Refusal } from '@domain/contracts/errors';
import { BULK_MAX_RECORDS } from '@domain/limits/assistant';
import { replyIdFor } from '@domain/schemas/conversations';
import { requestAction } from '@server/services/actions/request-action';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import type { ToolResult, ToolTurn } from '@server/services/assistant/tools/tool';
import { bullets, eitherOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';
import { memberName } from '@server/services/assistant/wording/record-lines';

type Wish<K extends ActionKindName> = {
  payload: ActionPayload<K>;
  /** What to say if it runs at once. */
  done?: (targetId: string) => string;
};

function tell(turn: ToolTurn, outcome: ActionOutcome, done?: (targetId: string) => string) {
  const { state, approverIds, targetId } = outcome;
  const title = escapeMarkdown(outcome.title);
  if (state === 'executed') return done?.(targetId) ?? `Done: ${title}.`;
  if (state !== 'proposed') return `“${title}” was asked for before, and is now ${state}.`;

  if (approverIds.includes(turn.me.id)) return `“${title}” is waiting for your approval.`;
  const approvers = eitherOf(approverIds.map((id) => memberName(turn, id)));
  return `“${title}” is waiting for approval from ${approvers}.`;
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

  for (const [index, { payload, done }] of wishes.entries()) {
    if (turn.signal.aborted) break;
    const requestId = createHash('sha256')
      .update(`${conversation.id}/${message.id}/${callKey}/${index}`)
      .digest('hex')
      .slice(0, 32);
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
