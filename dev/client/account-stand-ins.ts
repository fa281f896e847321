import type { AppServices } from '@/services/app-services';

export function accountStandIns(): Pick<AppServices, 'pushGateway' | 'socialSignIns'> {
  return {};
}
