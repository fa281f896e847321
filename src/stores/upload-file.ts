import { newId } from '@/services/firebase/new-id';
import type { LocalFile } from '@/services/media/media-store';
import { requireMediaStore } from '@/services/media/require-media-store';
import { requireOnline } from '@/stores/connection-store';
import { requireOpenStudio } from '@/stores/copy-store';
import { mediaPath } from '@domain/contracts/paths';
import type { StoredFile } from '@domain/schemas/fields';

/** Uploads under the user's own prefix in the open studio, and returns what a record keeps. */
export async function uploadFile(
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<StoredFile> {
  requireOnline();
  const { userId, studioId } = requireOpenStudio();
  const path = mediaPath(studioId, userId, newId(), file.name);
  const { name, mime, sizeBytes } = await requireMediaStore().upload(file, path, onProgress);
  return { path, name, mime, sizeBytes };
}

/** Removes an upload that no record came to hold. If that fails, only storage is wasted. */
export function discardUpload(path: string) {
  const mediaStore = requireMediaStore();
  mediaStore
    .getUrl(path)
    .then((url) => mediaStore.remove(url))
    .catch((error: unknown) => console.warn(`Could not remove ${path}`, error));
}
