import { View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ToastButton } from '@/services/feedback/toast';

function Toast({ message }: MessageComponentProps) {
  const { top } = useSafeAreaInsets();
  const { button } = message as { button?: ToastButton };
  const isError = message.type === 'danger';

  function press() {
    hideMessage();
    button?.onPress();
  }

  // The wrapper has no height, so that only the toast itself covers what is under it.
  return (
    <View className="mx-4 h-0 items-center">
      <View
        role="alert"
        style={{ top: top + 8 }}
        className={`absolute min-h-14 w-full max-w-md flex-row items-center gap-3 rounded-2xl border bg-well py-1 pl-4 pr-1 ${isError ? 'border-red/35' : 'border-teal/35'}`}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          tone={isError ? 'red' : 'teal'}
        />
        <Text className="flex-1 py-2">{message.message}</Text>
        {button && <Button look="text" label={button.label} onPress={press} className="-mx-3" />}
        <IconButton icon="close" label="Dismiss" tone="soft" onPress={hideMessage} />
      </View>
    </View>
  );
}

export function ToastHost() {
  return <FlashMessage position="top" MessageComponent={Toast} />;
}
