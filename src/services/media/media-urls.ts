import { accountKnown } from '@/services/auth/watch-account';
import { requireMediaStore } from '@/services/media/require-media-store';

/** A store's addresses may expire, so one is asked for again after this long. */
const FRESH_MS = 5 * 60_000;

const known = new Map<string, { url: string; askedAt: number }>();

/** With `acceptsOld`, also one that may have expired: offline, the image cache can still serve it. */
export function knownMediaUrl(path: string, acceptsOld = false) {
  const entry = known.get(path);
  return entry && (acceptsOld || Date.now() - entry.askedAt < FRESH_MS) ? entry.url : undefined;
}

export async function resolveMediaUrl(path: string) {
  const fresh = knownMediaUrl(path);
  if (fresh) return fresh;

  await accountKnown();
  const url = await requireMediaStore().getUrl(path);
  known.set(path, { url, askedAt: Date.now() });
  return url;
}
