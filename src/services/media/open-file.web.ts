import type { OpenedFile } from '@/services/media/open-file';
import { shareFile } from '@/services/media/share-file';
import { isShownInBrowser } from '@domain/rules/files';

export async function openFile(file: OpenedFile) {
  if (isShownInBrowser(file.mime)) window.open(file.url, '_blank', 'noopener');
  else await shareFile(file);
}
