import { getAuth } from 'firebase-admin/auth';

import { callApi, idTokenOf, uniqueEmail, uniqueId } from '@test/support/studio';

/** An account as it is straight after sign-up: unverified, and with no profile. */
export async function createNewcomer(email = uniqueEmail()) {
  const password = 'correct horse';
  const { uid: id } = await getAuth().createUser({ email, password });
  const token = await idTokenOf({ email, password });
  const call = (name: string, input?: unknown) => callApi(token, null, name, input);

  return {
    id,
    email,
    token,
    call,
    async verify() {
      await getAuth().updateUser(id, { emailVerified: true });
      await call('saveProfile', { displayName: 'Nell Newman' });
    },
    createStudio: (fields = {}) =>
      call('createStudio', {
        requestId: uniqueId(),
        name: 'Newman Design',
        currency: 'EUR',
        timeZone: 'Europe/Lisbon',
        ...fields,
      }),
  };
}
