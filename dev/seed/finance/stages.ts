import type { Demo } from '@dev/seed/demo';
import { feeReport, type PhaseReport } from '@domain/queries/fees';
import { dayIn, daysBetween } from '@domain/rules/dates';
import type { Billing, Fee } from '@domain/schemas/billing';
import type { Project } from '@domain/schemas/projects';

/** How far through its life so far a project that is no longer active was worked on. */
const ENDED_AT = 0.8;

/** A phase that has been worked on, from one day to another, both counted from today. */
export type Stage = { project: Project; fee: Fee; phase: PhaseReport; from: number; to: number };

/** Spreads a project's life over its phases, in step with what each has earned. */
export function stagesOf({ studio, day }: Demo, project: Project, fee: Fee, billing: Billing) {
  const report = feeReport({ project, fee, billing, hours: [], invoices: [] });
  const start = daysBetween(day(0), dayIn(studio.timeZone, project.createdAt));
  const length = -start * (project.status === 'active' ? 1 : ENDED_AT);

  let to = start;
  return report.phases
    .filter((phase) => phase.earned > 0)
    .map((phase): Stage => {
      const from = to;
      to += (length * phase.earned) / report.earned;
      return { project, fee, phase, from, to };
    });
}
