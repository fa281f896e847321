import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/services/firebase/describe-error';
import { call } from '@/stores/server-calls';

/** Why the studio cannot send a kind of mail, once the server has said so. */
export function useMailProblem(check: 'checkInvoiceMail' | 'checkInviteMail') {
  const isOnline = useIsOnline();
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline)
      void call(check, {})
        .then(() => null, describeError)
        .then(setProblem);
  }, [check, isOnline]);
  return problem;
}
