import { openURL } from 'expo-linking';

import { showErrorToast } from '@/services/feedback/toast';
import { Refusal } from '@domain/contracts/errors';

/** Starts a call, a text or a mail. A tablet may have no app for it. */
export function openReachLink(link: string) {
  openURL(link).catch(() =>
    showErrorToast(new Refusal('unavailable', 'This device has no app for that.')),
  );
}
