import type { Ports } from '@server/ports/ports';

export function pushStandIns(): Pick<Ports, 'push'> {
  return {};
}
