import { z } from 'zod';

import { type TemplateName, templatePhases } from '@domain/rules/project-templates';
import { type Phase, phaseSchema, type Project, projectFields } from '@domain/schemas/projects';

/** "12.5", "12,5" and "12.5 %". A blank is 0; anything else is NaN, which no schema accepts. */
export function parsePercent(text: string) {
  const digits = text.replace('%', '').replace(',', '.').trim();
  return /^[\d.]*$/.test(digits) ? Number(digits) : NaN;
}

const percentText = z.string().transform(parsePercent);

export const phaseProgressForm = z.object({ percent: percentText.pipe(phaseSchema.shape.percent) });

const phaseForm = z.object({
  id: z.string(),
  name: z.string(),
  percent: percentText,
  share: percentText,
});

/** A project as it is typed: its numbers are text, and a new one has a template chosen. */
export const projectForm = projectFields
  .extend({
    template: z.custom<TemplateName>().optional(),
    phases: z.array(phaseForm).pipe(projectFields.shape.phases),
  })
  .transform(({ template, ...fields }) => fields);
export type ProjectFormValues = z.input<typeof projectForm>;

function toPhaseForm(phase: Phase): z.input<typeof phaseForm> {
  return { ...phase, percent: String(phase.percent), share: String(phase.share) };
}

export function templateValues(template: TemplateName) {
  return { template, phases: templatePhases(template).map(toPhaseForm) };
}

export function projectValues({
  name,
  clientId,
  dealId,
  status,
  siteAddress,
  phases,
}: Project): ProjectFormValues {
  return { name, clientId, dealId, status, siteAddress, phases: phases.map(toPhaseForm) };
}
