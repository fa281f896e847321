import { fetch } from 'expo/fetch';

import { requireMediaStore } from '@/services/media/require-media-store';
import { ARCHIVE_FILE_TIMEOUT_MS } from '@domain/limits/archive';

export async function fetchStoredFile(path: string) {
  const response = await fetch(await requireMediaStore().getUrl(path), {
    signal: AbortSignal.timeout(ARCHIVE_FILE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`File storage answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
