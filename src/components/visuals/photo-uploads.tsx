import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { PhotoUploader } from '@/hooks/visuals/use-photo-uploads';
import { countOf } from '@domain/rules/words';

type PhotoUploadsProps = { photos: PhotoUploader };

/** Photos on their way into the gallery, and those that did not get there. */
export function PhotoUploads({ photos: { uploads, retry, dismiss } }: PhotoUploadsProps) {
  const sending = uploads.filter((upload) => !upload.error);
  const failed = uploads.filter((upload) => upload.error);
  const sent = sending.reduce((sum, { fraction }) => sum + fraction, 0);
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
        <Notice key={file.uri} message={`${file.name} was not added. ${error}`}>
          <View className="flex-row gap-3">
            <Button look="text" label="Dismiss" onPress={() => dismiss(file)} className="flex-1" />
            <Button look="outline" label="Retry" onPress={() => retry(file)} className="flex-1" />
          </View>
        </Notice>
      ))}
    </View>
  );
}
