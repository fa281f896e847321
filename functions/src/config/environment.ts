import type { Engine } from '@server/adapters/engine';

export type Environment = Record<string, string | undefined>;

/** The message leaves the value out, since an address may hold a password. */
export function readAddress(environment: Environment, name: string, scheme: 'http' | 'smtp') {
  const address = environment[name];
  if (!address) return undefined;
  if (new RegExp(`^${scheme}s?://`).test(address) && URL.canParse(address)) return address;
  throw new Error(`${name} must be a valid URL that starts with ${scheme}s:// or ${scheme}://.`);
}

/** Reads `LINTEL_{job}_URL`, `_MODEL` and `_KEY`. There is no default address. */
export function readEngine(environment: Environment, job: string): Engine | undefined {
  const url = readAddress(environment, `LINTEL_${job}_URL`, 'http');
  if (!url) return undefined;

  const model = environment[`LINTEL_${job}_MODEL`];
  if (!model) throw new Error(`LINTEL_${job}_URL is set, so LINTEL_${job}_MODEL is needed too.`);
  return { url: url.replace(/(\/v1)?\/*$/, ''), model, key: environment[`LINTEL_${job}_KEY`] };
}
