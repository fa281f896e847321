import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from '@/services/feedback/toast';
import { Refusal } from '@domain/contracts/errors';

/** Puts text on the clipboard, and says whether that worked. */
export async function copyText(text: string, doneMessage: string) {
  if (await setStringAsync(text).catch(console.warn)) showToast(doneMessage);
  else showErrorToast(new Refusal('unavailable', 'This device did not let Lintel copy that.'));
}
