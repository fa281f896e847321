import { z } from 'zod';

import { Refusal } from '@domain/contracts/errors';
import type { Action } from '@domain/schemas/action';
import { rejectAction } from '@server/services/actions/decide-action';
import { undoAction } from '@server/services/actions/undo-action';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { bullets, escapeMarkdown, linkTo } from '@server/services/assistant/wording/markdown';
import { findRecord } from '@server/services/store/records';

async function takeBack(turn: Turn, action: Action) {
  const actionId = action.id;
  const name = linkTo(turn, 'actions', action);
  if (action.state === 'proposed' && (await rejectAction(turn, { actionId })).state === 'rejected')
    return `I withdrew ${name}.`;

  try {
    const { conflicts } = await undoAction(turn, { actionId, anyway: false });
    if (conflicts.length === 0) return `I have undone ${name}.`;
    return `I left ${name} as it is. ${escapeMarkdown(conflicts.join(' '))} Use Undo on its card to overwrite that.`;
  } catch (error) {
    if (error instanceof Refusal) return `${name}: ${escapeMarkdown(error.message)}`;
    throw error;
  }
}

export const undoLast = defineTool({
  description: 'Undo or withdraw what you last did for the user in this conversation.',
  access: 'members',
  effect: 'changes',
  input: z.object({}),
  async run(turn) {
    const lines: string[] = [];
    for (const id of turn.draft.memory.lastActionIds.toReversed()) {
      const action = await findRecord(turn, 'actions', id);
      if (action?.requesterId === turn.me.id && ['proposed', 'executed'].includes(action.state))
        lines.push(await takeBack(turn, action));
    }

    turn.records.expire();
    if (lines.length > 1) return { text: bullets(lines, String) };
    return { text: lines[0] ?? 'There is nothing of yours to undo in this conversation.' };
  },
});
