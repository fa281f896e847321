import { useEffect, useState } from 'react';

import { useCreationBlock } from '@/hooks/visuals/use-creation-block';
import { accountKnown } from '@/services/auth/watch-account';
import { showErrorToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import type { EngineStatus } from '@domain/rules/imaging-engines';

/** Which engines the server has. Undefined until it has said. */
export function useImagingEngines() {
  const [status, setStatus] = useState<EngineStatus>();
  const isBlocked = useCreationBlock() !== null;

  useEffect(() => {
    if (isBlocked) return;
    accountKnown()
      .then(() => call('getImagingEngines', {}))
      .then(setStatus, showErrorToast);
  }, [isBlocked]);

  return status;
}
