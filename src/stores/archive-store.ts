import { create } from 'zustand';

import { fetchStoredFile } from '@/services/archive/fetch-stored-file';
import { shareZip, type ZipWriter } from '@/services/archive/share-zip';
import { isOnline } from '@/stores/connection-store';
import { requireOpenStudio, useCopyStore } from '@/stores/copy-store';
import { call } from '@/stores/server-calls';
import { ARCHIVE_SECTIONS, type ArchivePage } from '@domain/contracts/archive';
import { Refusal } from '@domain/contracts/errors';
import { ARCHIVE_PAGE_TIMEOUT_MS } from '@domain/limits/archive';

export const MISSING_LIST_NAME = 'missing-files.txt';

/** Outside any screen, since an export goes on while its user works elsewhere. */
export const useArchiveStore = create<{ progress: string | null }>(() => ({ progress: null }));

function beginStep(studioId: string, progress: string) {
  if (!isOnline())
    throw new Refusal('unavailable', 'You are offline. Export again when you reconnect.');
  if (useCopyStore.getState().studioId !== studioId)
    throw new Refusal('failed-precondition', 'The export stopped when you left the studio.');
  useArchiveStore.setState({ progress });
}

async function writeArchive(studioId: string, zip: ZipWriter) {
  let files: ArchivePage['files'] = [];
  for (const section of ARCHIVE_SECTIONS) {
    let after: ArchivePage['next'] = null;
    do {
      beginStep(studioId, section === 'invoicePdfs' ? 'Drawing invoices' : 'Collecting records');
      const page: ArchivePage = await call(
        'readArchivePage',
        { section, after },
        ARCHIVE_PAGE_TIMEOUT_MS,
      );
      for (const { name, base64 } of page.entries) zip.addBase64(name, base64);
      files = files.concat(page.files);
      after = page.next;
    } while (after);
  }

  // One lost file must not keep a studio from taking the rest.
  const missing: string[] = [];
  for (const [index, { name, path }] of files.entries()) {
    beginStep(studioId, `Fetching file ${index + 1} of ${files.length}`);
    const bytes = await fetchStoredFile(path).catch(() => null);
    if (bytes) zip.addBytes(name, bytes);
    else missing.push(name);
  }
  if (missing.length > 0) zip.addText(MISSING_LIST_NAME, missing.join('\n'));
  return missing.length;
}

/** Hands the user the open studio as one zip. Resolves to the number of files that it lacks. */
export async function exportStudio(name: string) {
  const { studioId } = requireOpenStudio();
  return shareZip(name, (zip) => writeArchive(studioId, zip)).finally(() =>
    useArchiveStore.setState({ progress: null }),
  );
}
