import type { Accent } from '@/constants/theme';
import { type Day, isOverdue } from '@domain/rules/dates';
import type { Deadline } from '@domain/schemas/projects';

export function deadlineAccent(deadline: Deadline, today: Day): Accent {
  if (deadline.done) return 'teal';
  return isOverdue(deadline, today) ? 'red' : 'lavender';
}
