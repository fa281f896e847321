import { showErrorToast, showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { Refusal } from '@domain/contracts/errors';
import type { InviteFields } from '@domain/schemas/invite';

/** Invites, and says whether the mail went out. */
export async function sendInvite({ email, role }: InviteFields) {
  const { isMailed } = await call('sendInvite', { email, role });
  if (isMailed) return showToast(`Invite sent to ${email}`);

  const advice = `The invite is saved, but could not be mailed. Ask them to sign in to Lintel as ${email}.`;
  showErrorToast(new Refusal('unavailable', advice));
}
