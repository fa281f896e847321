import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/services/firebase/describe-error';
import { knownMediaUrl, resolveMediaUrl } from '@/services/media/media-urls';

type Resolved = { path?: string; url?: string; error?: string };

/** The address of a stored file. Both fields are undefined while it is being looked up. */
export function useMediaUrl(path: string | null | undefined): Omit<Resolved, 'path'> {
  const [resolved, setResolved] = useState<Resolved>({});
  const isOnline = useIsOnline();
  const current = resolved.path === path ? resolved : {};
  const isSettled = current.url !== undefined;

  useEffect(() => {
    if (!path || isSettled) return;
    let isCurrent = true;
    void resolveMediaUrl(path)
      .then(
        (url) => ({ url }),
        (error: unknown) => ({ error: describeError(error) }),
      )
      .then((outcome) => isCurrent && setResolved({ path, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [path, isSettled, isOnline]);

  // A tile that scrolls back into view shows its picture at once.
  const url = current.url ?? (path ? knownMediaUrl(path, !isOnline) : undefined);
  return url ? { url } : current;
}
