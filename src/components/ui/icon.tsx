import Ionicons from '@react-native-vector-icons/ionicons';

import type { IconName } from '@/constants/icons';
import { COLORS, type Tone } from '@/constants/theme';

type IconProps = { name: IconName; tone?: Tone; size?: number };

export function Icon({ name, tone = 'soft', size = 20 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[tone]} />;
}
