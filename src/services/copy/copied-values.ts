import { str as checksum } from 'crc-32';

import { loadText, saveText } from '@/services/device/saved-values';
import { FORMAT_VERSION } from '@domain/stored-record';

// What the server sent goes back to the screens without being parsed again, so it must be intact.
const sealOf = (json: string) => `${FORMAT_VERSION}/${checksum(json)}`;

/** Null where nothing was saved, or what was saved is damaged or of another format version. */
export function loadCopy<T>(key: string) {
  return loadText(key, (text) => {
    const [seal, json = ''] = text.split('\n');
    return seal === sealOf(json) ? (JSON.parse(json) as T) : null;
  });
}

/** False where the device refused, in which case the earlier value stays. */
export function saveCopy(key: string, value: unknown) {
  const json = JSON.stringify(value);
  return saveText(key, `${sealOf(json)}\n${json}`);
}
