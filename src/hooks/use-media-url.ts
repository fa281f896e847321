import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { accountKnown } from '@/services/auth/watch-account';
import { describeError } from '@/services/firebase/describe-error';
import { requireMediaStore } from '@/services/media/require-media-store';

type Resolved = { path?: string; url?: string; error?: string };

/** The address of a stored file. Both fields are undefined while it is being looked up. */
export function useMediaUrl(path: string | null | undefined): Omit<Resolved, 'path'> {
  const [resolved, setResolved] = useState<Resolved>({});
  const isOnline = useIsOnline();
  const isKnown = resolved.path === path && resolved.url !== undefined;

  useEffect(() => {
    if (!path || isKnown) return;
    let isCurrent = true;
    void accountKnown()
      .then(() => requireMediaStore().getUrl(path))
      .then(
        (url) => ({ url }),
        (error: unknown) => ({ error: describeError(error) }),
      )
      .then((outcome) => isCurrent && setResolved({ path, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [path, isKnown, isOnline]);

  return resolved.path === path ? resolved : {};
}
