import type { Accent } from '@/constants/theme';
import type { PieceStatus } from '@domain/rules/marketing';

export const PIECE_STATUS_LOOKS: Record<PieceStatus, { label: string; accent: Accent }> = {
  draft: { label: 'Draft', accent: 'soft' },
  waiting: { label: 'Waiting', accent: 'gold' },
  approved: { label: 'Approved', accent: 'lavender' },
  published: { label: 'Published', accent: 'teal' },
};
