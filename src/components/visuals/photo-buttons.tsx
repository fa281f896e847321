import { ShortcutRow } from '@/components/ui/shortcut-row';
import { showErrorToast } from '@/services/feedback/toast';
import type { LocalFile } from '@/services/media/media-store';
import { pickDocuments, pickPhotos } from '@/services/media/pick-files';

type PhotoButtonsProps = {
  maxCount: number;
  /** Offers nothing, as while a photo is being sent. */
  isDisabled?: boolean;
  onPick: (files: LocalFile[]) => void;
  /** Adds the studio's gallery to the places offered. */
  onGallery?: () => void;
};

/** The places that a photo can come from. Files works even where photo access is denied. */
export function PhotoButtons({ maxCount, isDisabled, onPick, onGallery }: PhotoButtonsProps) {
  if (isDisabled) return null;

  const from = (picker: () => Promise<LocalFile[]>) => () =>
    picker().then((files) => files.length > 0 && onPick(files), showErrorToast);
  const pickFiles = () => pickDocuments({ multiple: maxCount > 1, type: ['image/*'] });

  return (
    <ShortcutRow
      shortcuts={[
        { icon: 'camera-outline', label: 'Camera', open: from(() => pickPhotos('camera')) },
        {
          icon: 'albums-outline',
          label: 'Library',
          open: from(() => pickPhotos('library', maxCount)),
        },
        { icon: 'folder-outline', label: 'Files', open: from(pickFiles) },
        ...(onGallery
          ? [{ icon: 'images-outline', label: 'Gallery', open: onGallery } as const]
          : []),
      ]}
    />
  );
}
