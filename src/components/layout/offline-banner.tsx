import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 border-b border-gold/35 bg-gold/10 px-5 py-2"
    >
      <Icon name="cloud-offline-outline" tone="gold" size={16} />
      <Text variant="caption" tone="gold" className="shrink">
        Offline. Showing what is saved on this device.
      </Text>
    </View>
  );
}
