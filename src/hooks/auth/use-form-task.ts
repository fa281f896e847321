import { useState } from 'react';

import { useTask } from '@/hooks/use-task';
import { describeError } from '@/services/firebase/describe-error';

/** A task whose failure stays beside its form until the next try, where a toast would vanish. */
export function useFormTask<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  const [error, setError] = useState<string | null>(null);
  const { run, isBusy } = useTask(
    (...args: Args) => {
      setError(null);
      return task(...args);
    },
    (failure) => setError(describeError(failure)),
  );
  return { run, isBusy, error };
}
