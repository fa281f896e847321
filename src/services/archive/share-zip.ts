import { createSpool } from '@/services/archive/spool';
import type { createZipWriter } from '@/services/archive/zip-writer';
import { shareFile } from '@/services/media/share-file';

export type ZipWriter = ReturnType<typeof createZipWriter>;

/** Hands the user a zip of what `fill` adds, and resolves to what `fill` returns. */
export async function shareZip<T>(name: string, fill: (zip: ZipWriter) => Promise<T>) {
  const spool = createSpool();
  try {
    const zip = (await import('@/services/archive/zip-writer')).createZipWriter(spool.append);
    const outcome = await fill(zip);
    zip.end();
    await shareFile({ name, mime: 'application/zip', url: spool.toUrl() });
    return outcome;
  } finally {
    spool.discard();
  }
}
