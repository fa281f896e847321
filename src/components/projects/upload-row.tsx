import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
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
      <Notice message={`${file.name}: ${error}`}>
        <View className="flex-row gap-3">
          <Button
            look="outline"
            label="Discard"
            onPress={() => abandonDocument(upload)}
            className="flex-1"
          />
          <Button label="Retry" onPress={() => sendDocument(upload)} className="flex-1" />
        </View>
      </Notice>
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
