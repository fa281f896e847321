import type { Phase } from '@domain/schemas/projects';

type Template = { label: string; phases: readonly string[]; shares?: readonly number[] };

const HOAI_PHASES = [
  'Basic evaluation',
  'Preliminary design',
  'Design development',
  'Permit planning',
  'Execution planning',
  'Tender preparation',
  'Contract award',
  'Site supervision',
  'Aftercare',
];

/** The phases that a new project can start with, and their customary shares of the fee. */
export const PROJECT_TEMPLATES = {
  riba: {
    label: 'RIBA 2020',
    phases: [
      'Strategic Definition',
      'Preparation and Briefing',
      'Concept Design',
      'Spatial Coordination',
      'Technical Design',
      'Manufacturing and Construction',
      'Handover',
      'Use',
    ],
  },
  aia: {
    label: 'AIA',
    phases: [
      'Schematic Design',
      'Design Development',
      'Construction Documents',
      'Procurement',
      'Construction',
    ],
    shares: [15, 20, 40, 5, 20],
  },
  hoaiBuildings: {
    label: 'HOAI buildings',
    phases: HOAI_PHASES,
    shares: [2, 7, 15, 3, 25, 10, 4, 32, 2],
  },
  hoaiInteriors: {
    label: 'HOAI interiors',
    phases: HOAI_PHASES,
    shares: [2, 7, 15, 2, 30, 7, 3, 32, 2],
  },
  interior: {
    label: 'Interior design',
    phases: [
      'Brief and survey',
      'Concept',
      'Design development',
      'Documentation',
      'Procurement',
      'Installation',
    ],
  },
  blank: { label: 'Blank', phases: [] },
} satisfies Record<string, Template>;

export type TemplateName = keyof typeof PROJECT_TEMPLATES;

export function templatePhases(name: TemplateName): Phase[] {
  const { phases, shares }: Template = PROJECT_TEMPLATES[name];
  return phases.map((phase, index) => ({
    id: `phase-${index}`,
    name: phase,
    percent: 0,
    share: shares?.[index] ?? 0,
  }));
}

/** The template that is customary where a studio works. */
export function usualTemplate(timeZone: string): TemplateName {
  if (timeZone.startsWith('America/')) return 'aia';
  return timeZone === 'Europe/Berlin' ? 'hoaiBuildings' : 'riba';
}
