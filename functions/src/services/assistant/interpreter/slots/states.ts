import { DEAL_STAGES, LEAD_STATUSES } from '@domain/schemas/crm';
import { PROJECT_STATUSES } from '@domain/schemas/projects';

export const STATES_OF = {
  leads: LEAD_STATUSES,
  deals: DEAL_STAGES,
  projects: PROJECT_STATUSES,
  deadlines: ['open', 'done'],
  contacts: [],
} as const;

export const STATES = Object.values(STATES_OF).flat();
