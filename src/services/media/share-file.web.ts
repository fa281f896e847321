import type { SharedFile } from '@/services/media/share-file';
import { Refusal } from '@domain/contracts/errors';
import { ARCHIVE_FILE_TIMEOUT_MS } from '@domain/limits/archive';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(shared: SharedFile) {
  const source = 'url' in shared ? shared.url : `data:${shared.mime};base64,${shared.base64}`;
  const blob = await fetch(source, { signal: AbortSignal.timeout(ARCHIVE_FILE_TIMEOUT_MS) })
    .then((response) => (response.ok ? response.blob() : null))
    .catch(console.warn);
  if (!blob) throw new Refusal('unavailable', `${shared.name} could not be downloaded. Try again.`);

  // A browser honours `download` only for an address of the page's own origin.
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: shared.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
