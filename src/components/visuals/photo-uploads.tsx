import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FailedUpload } from '@/components/ui/failed-upload';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { PhotoUploader } from '@/hooks/visuals/use-photo-uploads';
import { sumOf } from '@domain/rules/sum';
import { countOf } from '@domain/rules/words';

type PhotoUploadsProps = { photos: PhotoUploader };

/** Photos on their way into the gallery, and those that did not get there. */
export function PhotoUploads({ photos: { uploads, retry, dismiss } }: PhotoUploadsProps) {
  const sending = uploads.filter((upload) => !upload.error);
  const failed = uploads.filter((upload) => upload.error);
  const sent = sumOf(sending, ({ fraction }) => fraction);
  const status = `Adding ${countOf(sending.length, 'photo')}`;
  if (uploads.length === 0) return null;

  return (
    <View className="gap-2">
      {sending.length > 0 && (
        <Card>
          <Text variant="label">{status}</Text>
          <ProgressBar label={status} percent={(100 * sent) / sending.length} />
        </Card>
      )}
      {failed.map(({ file, error }) => (
        <FailedUpload
          key={file.uri}
          message={`${file.name} was not added. ${error}`}
          onDiscard={() => dismiss(file)}
          onRetry={() => retry(file)}
        />
      ))}
    </View>
  );
}
