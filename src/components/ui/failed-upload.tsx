import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

type FailedUploadProps = { message: string; onDiscard: () => void; onRetry: () => void };

export function FailedUpload({ message, onDiscard, onRetry }: FailedUploadProps) {
  return (
    <Notice message={message}>
      <View className="flex-row gap-3">
        <Button look="outline" label="Discard" onPress={onDiscard} className="flex-1" />
        <Button label="Retry" onPress={onRetry} className="flex-1" />
      </View>
    </Notice>
  );
}
