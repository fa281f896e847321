import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { showErrorToast } from '@/services/feedback/toast';
import type { LocalFile } from '@/services/media/media-store';
import { pickDocuments, pickPhotos } from '@/services/media/pick-files';

type PlaceButtonProps = { icon: IconName; label: string; isDisabled: boolean; onPress: () => void };

function PlaceButton({ icon, label, isDisabled, onPress }: PlaceButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`grow basis-14 items-center gap-1 rounded-2xl border border-edge py-2.5 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone="lavender" />
      <Text variant="label">{label}</Text>
    </Pressable>
  );
}

type PhotoButtonsProps = {
  maxCount: number;
  isDisabled: boolean;
  onPick: (files: LocalFile[]) => void;
  /** Adds the studio's gallery to the places offered. */
  onGallery?: () => void;
};

/** The places that a photo can come from. Files works even where photo access is denied. */
export function PhotoButtons({ maxCount, isDisabled, onPick, onGallery }: PhotoButtonsProps) {
  const from = (picker: () => Promise<LocalFile[]>) => ({
    isDisabled,
    onPress: () => picker().then((files) => files.length > 0 && onPick(files), showErrorToast),
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <PlaceButton icon="camera-outline" label="Camera" {...from(() => pickPhotos('camera'))} />
      <PlaceButton
        icon="albums-outline"
        label="Library"
        {...from(() => pickPhotos('library', maxCount))}
      />
      <PlaceButton
        icon="folder-outline"
        label="Files"
        {...from(() => pickDocuments({ multiple: maxCount > 1, type: ['image/*'] }))}
      />
      {onGallery && (
        <PlaceButton
          icon="images-outline"
          label="Gallery"
          isDisabled={isDisabled}
          onPress={onGallery}
        />
      )}
    </View>
  );
}
