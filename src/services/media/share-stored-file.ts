import { requireMediaStore } from '@/services/media/require-media-store';
import { shareFile } from '@/services/media/share-file';
import type { StoredFile } from '@domain/schemas/fields';

export async function shareStoredFile({ path, name, mime }: Omit<StoredFile, 'sizeBytes'>) {
  await shareFile({ name, mime, url: await requireMediaStore().getUrl(path) });
}
