import { getFirestore } from 'firebase-admin/firestore';

import type { LocalPorts } from '@dev/ports';
import { functionUrl } from '@dev/stack/emulators';
import { SetupProblem } from '@dev/stack/prerequisites';
import { collectionPath } from '@domain/collections';

/** Starts the processes behind calls and replies, so that the first user does not wait for them. */
export async function warmFunctions(ports: LocalPorts) {
  // An assistant's message starts the reply function, which then has nothing to answer.
  const message = await getFirestore()
    .collection(collectionPath('warm-up', 'messages', 'warm-up'))
    .add({ role: 'assistant' });
  await message.delete();
  const { status } = await fetch(functionUrl(ports, 'api'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  });
  if (status !== 401)
    throw new SetupProblem(
      'The functions did not load; the reason is in emulators.log, under local/.',
    );
}
