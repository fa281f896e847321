import type { RecordOf } from '@domain/collections';
import { findDeadlines, findOverdue } from '@domain/queries/deadlines';
import { findDeals } from '@domain/queries/deals';
import { findProjects } from '@domain/queries/projects';
import { dayIn, daysBetween } from '@domain/rules/dates';
import { formatMoney } from '@domain/rules/money';
import { projectProgress } from '@domain/rules/progress';
import { countOf } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';
import type { AnyRecord } from '@server/services/actions/changes';
import type { RecordType } from '@server/services/assistant/memory';
import type { Turn } from '@server/services/assistant/turn';
import { allOf, escapeMarkdown, linkTo } from '@server/services/assistant/wording/markdown';
import { deadlineLine, sayDay, sayStatus } from '@server/services/assistant/wording/record-lines';

const LINKED_MAX = 5;

/** What follows a record's name in a sentence, and its other facts by name, all as markdown. */
type Facts = { summary: string; details: Record<string, string> };

function escaped(details: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(details).map(([name, text]) => [name, escapeMarkdown(text)]),
  );
}

function links(turn: Turn, type: RecordType, records: readonly AnyRecord[]) {
  const rest = records.length > LINKED_MAX ? [`${records.length - LINKED_MAX} more`] : [];
  return allOf([...records.slice(0, LINKED_MAX).map((one) => linkTo(turn, type, one)), ...rest]);
}

async function clientDetails(turn: Turn, contactId: string | null) {
  const contact = (await turn.records.of('contacts')).find(({ id }) => id === contactId);
  return { client: contact ? linkTo(turn, 'contacts', contact) : '' };
}

function sayDue({ dueAt, done }: Deadline, today: string) {
  const day = sayDay(dueAt, today);
  const daysLeft = daysBetween(today, dueAt);
  if (done) return `is done. Its date was ${day}`;
  if (daysLeft < 0)
    return `is still open, and ${countOf(-daysLeft, 'day')} overdue: it was due ${day}`;
  return `is open and due ${day}${daysLeft > 1 ? `, in ${daysLeft} days` : ''}`;
}

export const FACTS_OF: {
  [T in RecordType]: (turn: Turn, record: RecordOf<T>) => Promise<Facts>;
} = {
  leads: async (turn, { status, source, email, phone, notes, createdAt }) => ({
    summary: `is a ${status} lead`,
    details: {
      ...escaped({ source, email, phone, notes }),
      added: sayDay(dayIn(turn.studio.timeZone, createdAt), turn.today),
    },
  }),

  async contacts(turn, { id, company, email, phone, address, notes }) {
    const [deals, projects] = await Promise.all([
      turn.records.of('deals'),
      turn.records.of('projects'),
    ]);
    return {
      summary: 'is a contact',
      details: {
        ...escaped({ company, email, phone, address, notes }),
        deals: links(turn, 'deals', findDeals(deals, { contactId: id })),
        projects: links(turn, 'projects', findProjects(projects, { clientId: id })),
      },
    };
  },

  deals: async (turn, { value, currency, stage, contactId, expectedClose }) => ({
    summary: `is worth ${formatMoney(value, currency)}, and its stage is ${stage}`,
    details: {
      ...(await clientDetails(turn, contactId)),
      'expected close': expectedClose ? sayDay(expectedClose, turn.today) : '',
    },
  }),

  async projects(turn, { id, status, phases, clientId, siteAddress }) {
    const open = findDeadlines(await turn.records.of('deadlines'), { projectId: id, done: false });
    const next = open.find(({ dueAt }) => dueAt >= turn.today);
    return {
      summary: `is ${sayStatus(status)} and ${projectProgress(phases)}% complete`,
      details: {
        phases: phases.map(({ name, percent }) => `${escapeMarkdown(name)} ${percent}%`).join(', '),
        overdue: links(turn, 'deadlines', findOverdue(open, turn.today)),
        'next deadline': next ? deadlineLine(turn, next) : '',
        ...(await clientDetails(turn, clientId)),
        address: escapeMarkdown(siteAddress),
      },
    };
  },

  async deadlines(turn, deadline) {
    const projects = await turn.records.of('projects');
    const own = projects.filter(({ id }) => id === deadline.projectId);
    return {
      summary: sayDue(deadline, turn.today),
      details: { project: links(turn, 'projects', own) },
    };
  },
};
