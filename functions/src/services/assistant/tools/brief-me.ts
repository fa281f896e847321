import { z } from 'zod';

import { studioPath } from '@domain/contracts/paths';
import { findOverdue, findUpcoming, UPCOMING_DAYS } from '@domain/queries/deadlines';
import { weekOf } from '@domain/rules/dates';
import { countOf, firstName } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';
import { selectLeads } from '@server/services/assistant/records/selections';
import { findWaitingRequests } from '@server/services/assistant/records/waiting-requests';
import { defineTool } from '@server/services/assistant/tools/tool';
import { bullets, escapeMarkdown, paragraphs } from '@server/services/assistant/wording/markdown';
import { deadlineLine, leadLine } from '@server/services/assistant/wording/record-lines';

const LINES_PER_PART = 6;

function part<T>(heading: string, items: readonly T[], lineOf: (item: T) => string) {
  return items.length > 0 && paragraphs(`**${heading}**`, bullets(items, lineOf, LINES_PER_PART));
}

export const briefMe = defineTool({
  description: "The day's briefing: what is overdue or due soon, new leads, waiting approvals.",
  access: 'members',
  effect: 'reads',
  input: z.object({}),
  async run(turn) {
    const { records, today, me, studio } = turn;
    const [deadlines, projects, leads, waiting] = await Promise.all([
      records.of('deadlines'),
      records.of('projects'),
      records.of('leads'),
      findWaitingRequests(turn),
    ]);
    const dueLine = (deadline: Deadline) => deadlineLine(turn, deadline, projects);

    const news = paragraphs(
      part('Overdue', findOverdue(deadlines, today), dueLine),
      part(`Due in the next ${UPCOMING_DAYS} days`, findUpcoming(deadlines, today), dueLine),
      part('New leads this week', selectLeads(leads, weekOf(today), turn), (lead) =>
        leadLine(turn, lead),
      ),
      waiting.length > 0 &&
        `You have [${countOf(waiting.length, 'request')} to approve](${studioPath(studio.id, 'approvals')}).`,
    );
    const text = paragraphs(
      `Here is your day, ${escapeMarkdown(firstName(me.name))}.`,
      news || 'Nothing is overdue, due soon or waiting for you, and no lead has come in this week.',
    );
    return { text, focus: [] };
  },
});
