import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { type Accent, ACCENT_FILLS } from '@/constants/theme';

type IconTileProps = { icon: IconName; accent?: Accent };

export function IconTile({ icon, accent = 'lavender' }: IconTileProps) {
  return (
    <View className={`size-11 items-center justify-center rounded-xl ${ACCENT_FILLS[accent]}`}>
      <Icon name={icon} tone={accent} size={22} />
    </View>
  );
}
