import type { Engine } from '@server/adapters/engine';

export type Environment = Record<string, string | undefined>;

/** Reads `LINTEL_{job}_URL`, `_MODEL` and `_KEY`. There is no default address. */
export function readEngine(environment: Environment, job: string): Engine | undefined {
  const url = environment[`LINTEL_${job}_URL`];
  if (!url) return undefined;

  const model = environment[`LINTEL_${job}_MODEL`];
  if (!model) throw new Error(`LINTEL_${job}_URL is set, so LINTEL_${job}_MODEL is needed too.`);
  return { url: url.replace(/(\/v1)?\/*$/, ''), model, key: environment[`LINTEL_${job}_KEY`] };
}
