import { deviceStorage } from '@/services/device/storage';
import { FORMAT_VERSION } from '@domain/stored-record';

const ROOT = 'lintel/';

/** Null where nothing was saved, or it cannot be read or parsed. */
export async function loadText<T>(key: string, parse: (text: string) => T) {
  try {
    const text = await deviceStorage.read(ROOT + key);
    return text === null ? null : parse(text);
  } catch (error) {
    console.warn(`Could not read ${key} from the device`, error);
    return null;
  }
}

/** False where the device refused, in which case the earlier value stays. */
export async function saveText(key: string, text: string) {
  try {
    await deviceStorage.write(ROOT + key, text);
    return true;
  } catch (error) {
    console.warn(`Could not save ${key} on the device`, error);
    return false;
  }
}

/** For what only this device knows, such as a draft. Null for a value of another format version. */
export function loadValue<T>(key: string) {
  return loadText(key, (text) => {
    const { version, value } = JSON.parse(text) as { version: number; value: T };
    return version === FORMAT_VERSION ? value : null;
  });
}

export function saveValue(key: string, value: unknown) {
  return saveText(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

export async function removeValues(keyPrefix: string) {
  const keys = (await deviceStorage.keys()).filter((key) => key.startsWith(ROOT + keyPrefix));
  if (keys.length > 0) await deviceStorage.remove(keys);
}

/** Everything kept for one person in one studio starts with this, so that it is wiped together. */
export function studioKeyPrefix(userId: string, studioId: string) {
  return `${userId}/${studioId}/`;
}
