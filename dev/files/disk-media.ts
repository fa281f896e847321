import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaFiles } from '@server/ports/media-files';

export function locateFile(root: string, path: string) {
  if (!/^studios(\/[\w.-]+)+\/?$/.test(path) || path.includes('..'))
    throw new Error(`Not a media path: ${path}`);
  const file = join(root, path);
  // No media path holds a "~", so this cannot be another file.
  return { file, mimeFile: `${file}~mime` };
}

/** The folder that the local file server serves, as the functions and the seed reach it. */
export function createDiskMedia(root: string): MediaFiles {
  return {
    read: async (path) => readFile(locateFile(root, path).file),
    async write(path, bytes, mime) {
      const { file, mimeFile } = locateFile(root, path);
      await mkdir(dirname(file), { recursive: true });
      await Promise.all([writeFile(file, bytes), writeFile(mimeFile, mime)]);
    },
    async remove(path) {
      await Promise.all(
        Object.values(locateFile(root, path)).map((file) =>
          rm(file, { recursive: true, force: true }),
        ),
      );
    },
  };
}
