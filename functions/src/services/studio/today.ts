import { dayIn } from '@domain/rules/dates';
import type { StudioContext } from '@server/services/studio/context';

export function todayOf({ studio, ports }: Pick<StudioContext, 'studio' | 'ports'>) {
  return dayIn(studio.timeZone, ports.now());
}
