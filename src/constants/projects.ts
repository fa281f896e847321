import type { Accent } from '@/constants/theme';
import type { ProjectStatus } from '@domain/schemas/projects';

export const PROJECT_ACCENTS: Record<ProjectStatus, Accent> = {
  active: 'lavender',
  on_hold: 'gold',
  done: 'teal',
  archived: 'soft',
};

export const NO_PROJECT = { value: null, label: 'No project' };
