import { appServices } from '@/services/app-services';
import { Refusal } from '@domain/contracts/errors';

export const NO_MEDIA_STORE_MESSAGE = 'File storage is not set up. Ask your Lintel operator.';

export function hasMediaStore() {
  return appServices().mediaStore !== undefined;
}

export function requireMediaStore() {
  const { mediaStore } = appServices();
  if (!mediaStore) throw new Refusal('failed-precondition', NO_MEDIA_STORE_MESSAGE);
  return mediaStore;
}
