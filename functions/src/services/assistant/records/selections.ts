import { findDeadlines, findOverdue } from '@domain/queries/deadlines';
import { findDeals } from '@domain/queries/deals';
import { findLeads } from '@domain/queries/leads';
import { findProjects } from '@domain/queries/projects';
import { foldText } from '@domain/queries/search';
import type { Day } from '@domain/rules/dates';
import { toMinor } from '@domain/rules/money';
import { projectProgress } from '@domain/rules/progress';
import type { Deal, DealStage, Lead, LeadStatus } from '@domain/schemas/crm';
import type { Deadline, Project, ProjectStatus } from '@domain/schemas/projects';

// A list and a bulk change pick their records here, so "all of those" means what the list showed.

type Calendar = { today: Day; studio: { timeZone: string } };
type Selection = { owner?: string; from?: Day; to?: Day };

const FIRST_DAY = '1970-01-01';

export function selectLeads(
  leads: readonly Lead[],
  { statuses, source, owner, from, to }: Selection & { statuses?: LeadStatus[]; source?: string },
  { today, studio }: Calendar,
) {
  const created = { from: from ?? FIRST_DAY, to: to ?? today, timeZone: studio.timeZone };
  return findLeads(leads, { ownerId: owner, created: from || to ? created : undefined }).filter(
    (lead) =>
      (!statuses?.length || statuses.includes(lead.status)) &&
      (!source || foldText(lead.source).includes(foldText(source))),
  );
}

type DealSelection = Selection & {
  stages?: DealStage[];
  contact?: string;
  above?: number;
  below?: number;
};

export function selectDeals(
  deals: readonly Deal[],
  { stages, contact, owner, above, below, from, to }: DealSelection,
) {
  return findDeals(deals, { ownerId: owner, contactId: contact }).filter(
    ({ stage, value, currency, expectedClose }) =>
      (!stages?.length || stages.includes(stage)) &&
      (above === undefined || value > toMinor(above, currency)) &&
      (below === undefined || value < toMinor(below, currency)) &&
      (!from || (expectedClose !== null && expectedClose >= from)) &&
      (!to || (expectedClose !== null && expectedClose <= to)),
  );
}

type ProjectSelection = {
  statuses?: ProjectStatus[];
  client?: string;
  owner?: string;
  above?: number;
  below?: number;
};

export function selectProjects(
  projects: readonly Project[],
  { statuses = [], client, owner, above = -Infinity, below = Infinity }: ProjectSelection,
) {
  return (statuses.length > 0 ? statuses : ['current' as const])
    .flatMap((status) => findProjects(projects, { status, clientId: client, ownerId: owner }))
    .filter(({ phases }) => projectProgress(phases) > above && projectProgress(phases) < below);
}

export const DEADLINE_STATES = ['open', 'overdue', 'done', 'any'] as const;
type DeadlineSelection = Selection & { project?: string; state?: (typeof DEADLINE_STATES)[number] };

export function selectDeadlines(
  deadlines: readonly Deadline[],
  { project, state = 'open', owner, from, to }: DeadlineSelection,
  { today }: Calendar,
) {
  const found = findDeadlines(deadlines, {
    projectId: project,
    ownerId: owner,
    done: state === 'any' ? undefined : state === 'done',
    due: { from, to },
  });
  return state === 'overdue' ? findOverdue(found, today) : found;
}
