import { useMediaUrl } from '@/hooks/use-media-url';
import { useTask } from '@/hooks/use-task';
import { openFile } from '@/services/media/open-file';
import { requireMediaStore } from '@/services/media/require-media-store';
import type { StoredFile } from '@domain/schemas/fields';

export function useOpenFile({ path, name, mime }: StoredFile) {
  // Looked up ahead, since a browser opens a tab only straight after a tap.
  const { url } = useMediaUrl(path);
  return useTask(async () =>
    openFile({ name, mime, url: url ?? (await requireMediaStore().getUrl(path)) }),
  );
}
