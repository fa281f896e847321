import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FailedUpload } from '@/components/ui/failed-upload';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import {
  abandonDocument,
  type DocumentUpload,
  sendDocument,
} from '@/stores/projects/document-uploads';
import { formatBytes } from '@domain/rules/words';

type UploadRowProps = { upload: DocumentUpload };

export function UploadRow({ upload }: UploadRowProps) {
  const { file, fraction, error } = upload;

  if (error) {
    return (
      <FailedUpload
        message={`${file.name}: ${error}`}
        onDiscard={() => abandonDocument(upload)}
        onRetry={() => sendDocument(upload)}
      />
    );
  }
  return (
    <Card>
      <View>
        <Text variant="title" numberOfLines={1}>
          {file.name}
        </Text>
        <Text variant="caption">
          Uploading · {formatBytes(fraction * file.sizeBytes)} of {formatBytes(file.sizeBytes)}
        </Text>
      </View>
      <ProgressBar label={`Uploading ${file.name}`} percent={fraction * 100} accent="sky" />
    </Card>
  );
}
