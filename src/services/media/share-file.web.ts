import type { SharedFile } from '@/services/media/share-file';
import { Refusal } from '@domain/contracts/errors';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(shared: SharedFile) {
  const response = await fetch(
    'url' in shared ? shared.url : `data:${shared.mime};base64,${shared.base64}`,
  ).catch(() => null);
  if (!response?.ok)
    throw new Refusal('unavailable', `${shared.name} could not be downloaded. Try again.`);

  // A browser honours `download` only for an address of the page's own origin.
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: shared.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
