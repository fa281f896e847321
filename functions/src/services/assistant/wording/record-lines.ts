import { type Day, formatNearDay, isOverdue } from '@domain/rules/dates';
import { formatMoney, toMinor } from '@domain/rules/money';
import { projectProgress } from '@domain/rules/progress';
import { joinFacts } from '@domain/rules/words';
import type { Contact, Deal, Lead } from '@domain/schemas/crm';
import type { Deadline, Project } from '@domain/schemas/projects';
import type { Turn } from '@server/services/assistant/turn';
import { escapeMarkdown, linkTo } from '@server/services/assistant/wording/markdown';

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

/** "20 April", written out since replies are also spoken, and "tomorrow, 11 March". */
export function sayDay(day: Day, today: Day) {
  const year = day.slice(0, 4);
  const date = DAY_AND_MONTH.format(Date.parse(day)) + (today.startsWith(year) ? '' : ` ${year}`);
  const near = formatNearDay(day, today);
  return /\d/.test(near) ? date : `${near.toLowerCase()}, ${date}`;
}

export function sayPeriod({ from, to }: { from?: Day; to?: Day }, today: Day) {
  if (from && from === to) return sayDay(from, today).replace(/^\d/, 'on $&');
  const bound = (day: Day) => (day === today ? 'today' : sayDay(day, today).replace(/^\D+/, ''));
  if (from && to) return `between ${bound(from)} and ${bound(to)}`;
  return from ? `from ${bound(from)}` : to ? `by ${bound(to)}` : '';
}

export function sayLimits({ above, below }: { above?: number; below?: number }, currency: string) {
  return Object.entries({ above, below })
    .flatMap(([side, amount]) =>
      amount === undefined ? [] : `${side} ${formatMoney(toMinor(amount, currency), currency)}`,
    )
    .join(' and ');
}

export function memberName({ members }: Turn, id: string) {
  return escapeMarkdown(members.find((member) => member.id === id)?.name ?? 'a former colleague');
}

export const sayStatus = (status: string) => status.replace('_', ' ');

export function leadLine(turn: Turn, lead: Lead) {
  return joinFacts(linkTo(turn, 'leads', lead), lead.status, escapeMarkdown(lead.source));
}

export function contactLine(turn: Turn, contact: Contact) {
  const details = [contact.company, contact.email, contact.phone].map(escapeMarkdown);
  return joinFacts(linkTo(turn, 'contacts', contact), ...details);
}

export function dealLine(turn: Turn, deal: Deal) {
  return joinFacts(linkTo(turn, 'deals', deal), formatMoney(deal.value, deal.currency), deal.stage);
}

export function projectLine(turn: Turn, project: Project) {
  const progress = `${projectProgress(project.phases)}%`;
  return joinFacts(linkTo(turn, 'projects', project), progress, sayStatus(project.status));
}

export function deadlineLine(turn: Turn, deadline: Deadline, projects: readonly Project[] = []) {
  const project = projects.find(({ id }) => id === deadline.projectId);
  return joinFacts(
    linkTo(turn, 'deadlines', deadline),
    project && linkTo(turn, 'projects', project),
    sayDay(deadline.dueAt, turn.today),
    deadline.done && 'done',
    isOverdue(deadline, turn.today) && 'overdue',
  );
}
