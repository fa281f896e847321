import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { accountKnown } from '@/services/auth/watch-account';
import { showErrorToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import type { EngineStatus } from '@domain/rules/imaging-engines';

/** Which engines the server has. Undefined until it has said. */
export function useImagingEngines() {
  const [status, setStatus] = useState<EngineStatus>();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    accountKnown()
      .then(() => call('getImagingEngines', {}))
      .then(setStatus, showErrorToast);
  }, [isOnline]);

  return status;
}
