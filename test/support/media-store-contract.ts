import { randomBytes } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import type { MediaStore } from '@/services/media/media-store';
import { mediaPath } from '@domain/contracts/paths';

type Subject = {
  studioId: string;
  uploaderId: string;
  /** The store as three signed-in people have it, each on a device of their own. */
  uploader: MediaStore;
  colleague: MediaStore;
  outsider: MediaStore;
  /** Puts bytes where a picker would, and gives their address. */
  pick: (bytes: Buffer) => Promise<string>;
  /** Loads an address as an image would, with no headers. Rejects where nothing is there. */
  load: (url: string) => Promise<Buffer>;
};

/** What the app relies on in any MediaStore. */
export function describeMediaStore(title: string, subject: Subject) {
  const { uploader, colleague, outsider, pick, load } = subject;

  async function newFile(name = 'plan.pdf', bytes = randomBytes(70_000)) {
    const file = { uri: await pick(bytes), name, mime: 'application/pdf', sizeBytes: bytes.length };
    return {
      file,
      bytes,
      path: mediaPath(subject.studioId, subject.uploaderId, crypto.randomUUID(), name),
    };
  }

  async function uploaded() {
    const { file, bytes, path } = await newFile();
    return { bytes, path, ...(await uploader.upload(file, path)) };
  }

  const holds = async (store: MediaStore, path: string, bytes: Buffer) =>
    bytes.equals(await load(await store.getUrl(path)));

  describe(title, () => {
    test.each([
      ['plan.pdf', 70_000],
      ['Küche #2 100% (final)?.pdf', 10],
      ['empty.pdf', 0],
    ])('stores %s and describes it', async (name, sizeBytes) => {
      const { file, bytes, path } = await newFile(name, randomBytes(sizeBytes));
      const { url, ...described } = await uploader.upload(file, path);

      expect(described).toEqual({ name, mime: 'application/pdf', sizeBytes });
      expect(bytes.equals(await load(url))).toBe(true);
      expect(await holds(uploader, path, bytes)).toBe(true);
    });

    test('reports progress that rises to 1', async () => {
      const { file, path } = await newFile();
      const fractions: number[] = [];
      await uploader.upload(file, path, (fraction) => fractions.push(fraction));

      expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
      expect(fractions.at(-1)).toBe(1);
    });

    test('a colleague opens the file, also twice at once; an outsider cannot', async () => {
      const { bytes, path } = await uploaded();
      expect(
        await Promise.all([holds(colleague, path, bytes), holds(colleague, path, bytes)]),
      ).toEqual([true, true]);
      await expect(outsider.getUrl(path)).rejects.toThrow();
    });

    test('a file is never replaced, and a colleague can neither add nor remove one of the uploader’s', async () => {
      const { bytes, path } = await uploaded();
      const other = await newFile();

      await expect(uploader.upload(other.file, path)).rejects.toThrow();
      await expect(colleague.upload(other.file, other.path)).rejects.toThrow();
      await expect(colleague.remove(await colleague.getUrl(path))).rejects.toThrow();
      expect(await holds(colleague, path, bytes)).toBe(true);
      await expect(colleague.getUrl(other.path)).rejects.toThrow();
    });

    test('a removed file is gone', async () => {
      const { path, url } = await uploaded();
      await uploader.remove(await uploader.getUrl(path));

      await expect(load(url)).rejects.toThrow();
      await expect(uploader.getUrl(path)).rejects.toThrow();
      await expect(colleague.getUrl(path)).rejects.toThrow();
    });
  });
}
