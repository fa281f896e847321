import {
  type EngineStatus,
  IMAGING_ENGINES,
  type ImagingEngineName,
  notSetUp,
} from '@domain/rules/imaging-engines';
import type { Ports } from '@server/ports/ports';
import { requireMedia } from '@server/services/media/require-media';

/** Refuses where there is no file storage, since no engine's work could be kept. */
export function engineStatus(ports: Ports): EngineStatus {
  requireMedia(ports);
  return Object.fromEntries(
    IMAGING_ENGINES.flatMap((name) => {
      const engine = ports[`${name}Engine`];
      return engine ? [[name, { isPreview: engine.isPreview }]] : [];
    }),
  );
}

export function requireEngine<Name extends ImagingEngineName>(ports: Ports, name: Name) {
  const engine = ports[`${name}Engine` as const];
  if (!engine) throw notSetUp(name);
  return engine;
}
