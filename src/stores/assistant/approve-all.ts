import { describeError } from '@/services/firebase/describe-error';
import { call } from '@/stores/server-calls';
import { Refusal } from '@domain/contracts/errors';

/** One after another, since they may touch the same records. One that is refused holds up no other. */
export async function approveAll(actionIds: string[]) {
  const failures: unknown[] = [];
  for (const actionId of actionIds)
    await call('approveAction', { actionId }).catch((error: unknown) => failures.push(error));

  if (failures.length > 0) {
    throw new Refusal(
      'failed-precondition',
      `${failures.length} of ${actionIds.length} could not be approved. ${describeError(failures[0])}`,
    );
  }
}
