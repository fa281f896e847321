import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import type { CrmList, DealStage, LeadStatus } from '@domain/schemas/crm';

export const CRM_ICONS: Record<CrmList, IconName> = {
  leads: 'flash-outline',
  contacts: 'person-outline',
  deals: 'briefcase-outline',
};

export const LEAD_ACCENTS: Record<LeadStatus, Accent> = {
  new: 'lavender',
  contacted: 'sky',
  qualified: 'gold',
  converted: 'teal',
  lost: 'soft',
};

export const DEAL_ACCENTS: Record<DealStage, Accent> = {
  proposal: 'sky',
  negotiation: 'gold',
  won: 'teal',
  lost: 'soft',
};
