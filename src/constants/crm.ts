import type { Accent } from '@/constants/theme';
import type { LeadStatus } from '@domain/schemas/crm';

export const LEAD_ACCENTS: Record<LeadStatus, Accent> = {
  new: 'lavender',
  contacted: 'sky',
  qualified: 'gold',
  converted: 'teal',
  lost: 'soft',
};
