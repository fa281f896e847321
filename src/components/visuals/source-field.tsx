import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { StoredImage } from '@/components/ui/stored-image';
import { AssetPicker } from '@/components/visuals/asset-picker';
import { PhotoButtons } from '@/components/visuals/photo-buttons';
import { PhotoUploads } from '@/components/visuals/photo-uploads';
import { useLiveRecord } from '@/hooks/use-live-record';
import type { PhotoUploader } from '@/hooks/visuals/use-photo-uploads';
import type { JobRequest, JobSource } from '@domain/schemas/visuals';

const PREVIEW = {
  alt: 'Chosen photo',
  fit: 'contain',
  className: 'h-52 rounded-2xl sm:h-64',
} as const;

type AssetSourceProps = { id: string; field: 'thumbnailPath' | 'sourcePath' };

function AssetSource({ id, field }: AssetSourceProps) {
  const { record } = useLiveRecord('assets', id);
  return <StoredImage {...PREVIEW} path={record?.[field]} />;
}

type SourcePreviewProps = { source: JobSource };

function SourcePreview({ source }: SourcePreviewProps) {
  if ('path' in source) return <StoredImage {...PREVIEW} path={source.path} />;
  if ('assetId' in source) return <AssetSource id={source.assetId} field="thumbnailPath" />;
  return <AssetSource id={source.sourceOfAssetId} field="sourcePath" />;
}

type SourceFieldProps = {
  control: Control<JobRequest>;
  isOptional: boolean;
  photos: PhotoUploader;
  onChange: (source: JobSource | null) => void;
};

export function SourceField({ control, isOptional, photos, onChange }: SourceFieldProps) {
  const { field, fieldState } = useController({ control, name: 'source' });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field
      label={isOptional ? 'Start from a picture (optional)' : 'Photo'}
      error={fieldState.error?.message}
    >
      {field.value ? (
        <View>
          <SourcePreview source={field.value} />
          <View className="absolute right-2 top-2 rounded-full bg-page/70">
            <IconButton icon="close" label="Remove photo" onPress={() => onChange(null)} />
          </View>
        </View>
      ) : (
        <>
          <PhotoButtons
            maxCount={1}
            isDisabled={photos.isSending}
            onPick={photos.add}
            onGallery={() => setIsPicking(true)}
          />
          <PhotoUploads photos={photos} />
        </>
      )}
      {isPicking && (
        <AssetPicker
          title="Choose from the gallery"
          maxCount={1}
          onPick={([asset]) => asset && onChange({ assetId: asset.id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
