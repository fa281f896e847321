import type { ImagingPorts } from '@server/ports/imaging';

export function imagingStandIns(): ImagingPorts {
  return {};
}
