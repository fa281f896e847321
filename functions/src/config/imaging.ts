import type { Environment } from '@server/config/environment';
import type { ImagingPorts } from '@server/ports/imaging';

export function configureImaging(_environment: Environment): ImagingPorts {
  return {};
}
