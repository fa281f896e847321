import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/services/firebase/describe-error';
import { call } from '@/stores/server-calls';

/** Why the studio cannot mail an invoice, once the server has said so. */
export function useMailProblem() {
  const isOnline = useIsOnline();
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline)
      void call('checkInvoiceMail', {})
        .then(() => null, describeError)
        .then(setProblem);
  }, [isOnline]);
  return problem;
}
