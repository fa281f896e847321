import { z } from 'zod';

import type { ApprovalRequest } from '@domain/queries/approvals';
import { CREDIT_COSTS } from '@domain/rules/credits';
import { pieceLabel } from '@domain/rules/marketing';
import { countOf, joinFacts } from '@domain/rules/words';
import type { Action } from '@domain/schemas/action';
import { findWaitingRequests } from '@server/services/assistant/records/waiting-requests';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { bullets, linkTo, paragraphs } from '@server/services/assistant/wording/markdown';
import { memberName, sayDay } from '@server/services/assistant/wording/record-lines';

/** A title is said aloud only where everybody in the conversation may read its action. */
function actionLink(turn: Turn, action: Action) {
  const isShared = turn.conversation.participantIds.every((id) => action.readerIds.includes(id));
  const label = isShared && !action.ownersOnly ? action.title : 'A private request';
  return linkTo(turn, 'actions', action, label);
}

function requestLine(turn: Turn, request: ApprovalRequest) {
  const [link, askerId] =
    'requesterId' in request
      ? [actionLink(turn, request), request.requesterId]
      : [linkTo(turn, 'marketingPieces', request, pieceLabel(request)), request.ownerId];
  return joinFacts(link, `asked by ${memberName(turn, askerId)}`);
}

const TOPICS = {
  credits: ({ studio }: Turn) => `The studio has ${countOf(studio.creditBalance, 'credit')}.`,
  prices() {
    const { image, render, video, world3d } = CREDIT_COSTS;
    return `An image costs ${image} credits, a render ${render}, a video ${video} and a 3D world ${world3d}. Voice costs 1 for each started minute, and typing is free.`;
  },
  date: ({ today }: Turn) => `It is ${sayDay(today, today).replace('today, ', '')} today.`,
  team(turn: Turn) {
    const team = turn.members.filter(({ active }) => active);
    return paragraphs(
      `The studio has ${countOf(team.length, 'member')}.`,
      bullets(team, ({ id, role }) => joinFacts(memberName(turn, id), role)),
    );
  },
  async approvals(turn: Turn) {
    const waiting = await findWaitingRequests(turn);
    if (waiting.length === 0) return 'Nothing is waiting for your approval.';
    return paragraphs(
      `You have ${countOf(waiting.length, 'request')} waiting for your approval.`,
      bullets(waiting, (request) => requestLine(turn, request)),
    );
  },
};

export const describeStudio = defineTool({
  description: "The studio's credit balance, credit prices, date, team or waiting approvals.",
  access: 'members',
  effect: 'reads',
  input: z.object({ topic: z.enum(['credits', 'prices', 'date', 'team', 'approvals']) }),
  run: async (turn, { topic }) => ({ text: await TOPICS[topic](turn) }),
});
