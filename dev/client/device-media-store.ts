import { File, Paths } from 'expo-file-system';

import type { MediaStore } from '@/services/media/media-store';

const FOLDER = 'lintel-media';

/** Keeps files in the app's document directory, mirrored so that colleagues and the server reach them. */
export function createDeviceMediaStore(mirror: MediaStore): MediaStore {
  const arriving = new Map<string, Promise<string>>();

  /** Android leaves half a file behind when a download fails, so a file gets its name only once it is whole. */
  async function keep(path: string, fill: (part: File) => Promise<unknown>) {
    const kept = new File(Paths.document, FOLDER, path);
    if (kept.exists) return kept.uri;

    const part = new File(Paths.document, FOLDER, `${path}~part`);
    kept.parentDirectory.create({ intermediates: true, idempotent: true });
    await fill(part);
    await part.move(kept);
    return kept.uri;
  }

  function download(path: string) {
    return keep(path, async (part) =>
      File.downloadFileAsync(await mirror.getUrl(path), part, { idempotent: true }),
    );
  }

  return {
    async upload(file, path, onProgress) {
      const stored = await mirror.upload(file, path, onProgress);
      return { ...stored, url: await keep(path, (part) => new File(file.uri).copy(part)) };
    },
    async remove(url) {
      const path = url.slice(url.indexOf(FOLDER) + FOLDER.length + 1);
      await mirror.remove(await mirror.getUrl(path));
      new File(url).delete();
    },
    getUrl(path) {
      const url = arriving.get(path) ?? download(path).finally(() => arriving.delete(path));
      arriving.set(path, url);
      return url;
    },
  };
}
