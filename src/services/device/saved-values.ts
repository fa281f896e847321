import { deviceStorage } from '@/services/device/storage';
import { FORMAT_VERSION } from '@domain/stored-record';

const ROOT = 'lintel/';

/** Null where nothing was saved, or what was saved is damaged or of another format version. */
export async function loadValue<T>(key: string): Promise<T | null> {
  try {
    const saved = JSON.parse((await deviceStorage.read(ROOT + key)) ?? 'null') as {
      version: number;
      value: T;
    } | null;
    return saved?.version === FORMAT_VERSION ? saved.value : null;
  } catch (error) {
    console.warn(`Could not read ${key} from the device`, error);
    return null;
  }
}

/** False where the device refused, in which case the earlier value stays. */
export async function saveValue(key: string, value: unknown) {
  try {
    await deviceStorage.write(ROOT + key, JSON.stringify({ version: FORMAT_VERSION, value }));
    return true;
  } catch (error) {
    console.warn(`Could not save ${key} on the device`, error);
    return false;
  }
}

export async function removeValues(keyPrefix: string) {
  const keys = (await deviceStorage.keys()).filter((key) => key.startsWith(ROOT + keyPrefix));
  if (keys.length > 0) await deviceStorage.remove(keys);
}

/** Everything kept for one person in one studio starts with this, so that it is wiped together. */
export function studioKeyPrefix(userId: string, studioId: string) {
  return `${userId}/${studioId}/`;
}
