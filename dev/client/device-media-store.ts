import { File, Paths } from 'expo-file-system';

import type { MediaStore } from '@/services/media/media-store';

const FOLDER = 'lintel-media';

function fileAt(path: string) {
  const file = new File(Paths.document, FOLDER, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Keeps files in the app's document directory, mirrored so that colleagues and the server reach them. */
export function createDeviceMediaStore(mirror: MediaStore): MediaStore {
  return {
    async upload(file, path, onProgress) {
      const stored = await mirror.upload(file, path, onProgress);
      const kept = fileAt(path);
      if (!kept.exists) await new File(file.uri).copy(kept);
      return { ...stored, url: kept.uri };
    },
    async remove(url) {
      const path = url.slice(url.indexOf(FOLDER) + FOLDER.length + 1);
      await mirror.remove(await mirror.getUrl(path));
      new File(url).delete();
    },
    async getUrl(path) {
      const kept = fileAt(path);
      if (!kept.exists)
        await File.downloadFileAsync(await mirror.getUrl(path), kept, { idempotent: true });
      return kept.uri;
    },
  };
}
