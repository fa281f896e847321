import { reload, sendEmailVerification } from 'firebase/auth';

import { requireCurrentUser } from '@/services/auth/current-user';

export async function sendVerification() {
  await sendEmailVerification(await requireCurrentUser());
}

/** Whether the link has been opened by now. `watchAccount` hears of it too. */
export async function checkVerification() {
  const user = await requireCurrentUser();
  await reload(user);
  return user.emailVerified;
}
