import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useDialogStore } from '@/stores/dialog-store';

export function DialogHost() {
  const open = useDialogStore((state) => state.open);
  if (!open) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, answer } = open;
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <ScrollView
        className="bg-page/70"
        contentContainerClassName="grow items-center justify-center p-5"
      >
        <View className="w-full max-w-md gap-3 rounded-3xl border border-hairline bg-card p-6">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text tone="soft">{message}</Text>
          <View className="mt-2 flex-row gap-3">
            <Button
              look="outline"
              label={cancelLabel}
              onPress={() => answer(false)}
              className="flex-1"
            />
            <Button
              look={isDestructive ? 'danger' : 'solid'}
              label={confirmLabel}
              onPress={() => answer(true)}
              className="flex-1"
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}
