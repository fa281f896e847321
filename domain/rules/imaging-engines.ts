import { Refusal } from '@domain/contracts/errors';
import type { JobRequest } from '@domain/schemas/visuals';

export const IMAGING_ENGINES = ['render', 'image', 'video', 'depth'] as const;
export type ImagingEngineName = (typeof IMAGING_ENGINES)[number];

/** An engine that is not set up is left out. */
export type EngineStatus = Partial<Record<ImagingEngineName, { isPreview: boolean }>>;

type Job = Pick<JobRequest, 'kind' | 'source' | 'stylePreset'>;

/** Every job begins with a picture: one that is drawn, one that is restyled, or the source as it is. */
function enginesFor({ kind, source, stylePreset }: Job) {
  const needs = {
    render: source && stylePreset,
    image: !source,
    video: kind === 'video',
    depth: kind === 'world3d',
  };
  return IMAGING_ENGINES.filter((name) => needs[name]);
}

export function notSetUp(name: ImagingEngineName) {
  return new Refusal(
    'failed-precondition',
    `The ${name} engine is not set up. Ask your Lintel operator.`,
  );
}

/** The refusal for a job that needs an engine which is not there, or null. */
export function missingEngine(job: Job, status: EngineStatus) {
  const name = enginesFor(job).find((needed) => !status[needed]);
  return name ? notSetUp(name) : null;
}

export function makesPreview(job: Job, status: EngineStatus) {
  return enginesFor(job).some((name) => status[name]?.isPreview);
}

export function unusableAnswer(engineName: string) {
  return new Refusal('unavailable', `The ${engineName} engine gave no usable answer.`);
}
