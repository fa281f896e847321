import type { Environment } from '@server/config/environment';
import type { ModelPorts } from '@server/ports/model';

export function configureModel(_environment: Environment): ModelPorts {
  return {};
}
