import { showMessage } from 'react-native-flash-message';

import { describeError } from '@/services/firebase/describe-error';

const SHORT_MS = 3000;
const LONG_MS = 6000;

export type ToastButton = { label: string; onPress: () => void };

export function showToast(message: string, button?: ToastButton) {
  const toast = {
    message,
    type: 'success' as const,
    duration: button ? LONG_MS : SHORT_MS,
    button,
  };
  showMessage(toast);
}

export function showErrorToast(error: unknown) {
  showMessage({ message: describeError(error), type: 'danger', duration: LONG_MS });
}
