import { AsyncLocalStorage } from 'node:async_hooks';
import { constants, createWriteStream, existsSync, mkdirSync, rmSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The part of expo-file-system that the device store uses, on this machine's disk, failing as its docs say.

/** The document directory of the device that is running. */
export const deviceFolder = new AsyncLocalStorage<string>();

export const Paths = {
  get document() {
    return pathToFileURL(deviceFolder.getStore()).href;
  },
};

export class File {
  path: string;

  constructor(uri: string, ...parts: string[]) {
    this.path = join(fileURLToPath(uri), ...parts);
  }

  /** Streams straight into the file, as Android does, so a broken download leaves a part behind. */
  static async downloadFileAsync(url: string, to: File, { idempotent = false } = {}) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`);
    await pipeline(response.body, createWriteStream(to.path, { flags: idempotent ? 'w' : 'wx' }));
    return to;
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return existsSync(this.path);
  }

  get parentDirectory() {
    return {
      create: ({ intermediates, idempotent }) =>
        mkdirSync(dirname(this.path), { recursive: intermediates && idempotent }),
    };
  }

  copy(to: File) {
    return copyFile(this.path, to.path, constants.COPYFILE_EXCL);
  }

  async move(to: File) {
    await this.copy(to);
    this.delete();
    this.path = to.path;
  }

  delete() {
    rmSync(this.path);
  }
}
