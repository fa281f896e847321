import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StoredImage } from '@/components/ui/stored-image';
import { PhotoButtons } from '@/components/visuals/photo-buttons';
import type { NotePhotos } from '@/hooks/projects/use-note-photos';
import { showErrorToast } from '@/services/feedback/toast';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';
import { NOTE_PHOTOS_MAX } from '@domain/limits/projects';

type NotePhotosFieldProps = { photos: NotePhotos; isSaving: boolean };

export function NotePhotosField({ photos, isSaving }: NotePhotosFieldProps) {
  if (!hasMediaStore()) return <Notice accent="gold" message={NO_MEDIA_STORE_MESSAGE} />;

  return (
    <Field label="Photos" hint={`${photos.all.length} of ${NOTE_PHOTOS_MAX}`}>
      {photos.all.length > 0 && (
        <View className="gap-2 pb-1">
          <View className="flex-row flex-wrap gap-2">
            {photos.all.map((photo, index) => (
              <View key={index} className="size-[108px] overflow-hidden rounded-xl bg-well">
                {'uri' in photo ? (
                  <Image
                    source={{ uri: photo.uri }}
                    accessibilityLabel={photo.name}
                    style={StyleSheet.absoluteFill}
                  />
                ) : (
                  <StoredImage path={photo.path} alt={photo.name} className="flex-1" />
                )}
                <View className="absolute right-0.5 top-0.5 rounded-full bg-page/70">
                  <IconButton
                    icon="close"
                    label={`Remove ${photo.name}`}
                    isDisabled={isSaving}
                    onPress={() => photos.remove(photo)}
                  />
                </View>
              </View>
            ))}
          </View>
          {isSaving && <ProgressBar label="Uploading photos" percent={photos.fraction * 100} />}
        </View>
      )}
      <PhotoButtons
        maxCount={photos.room}
        isDisabled={isSaving || photos.room <= 0}
        onPick={(files) => photos.add(files).catch(showErrorToast)}
      />
    </Field>
  );
}
