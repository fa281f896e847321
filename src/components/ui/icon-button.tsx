import { Pressable } from 'react-native';

import { badgeText, CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isSolid?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  isSolid,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeText(badgeCount)} new` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={classNames(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        isSolid && 'bg-lavender',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} tone={isSolid ? 'onBright' : tone} size={22} />
      <CountBadge count={badgeCount} className="absolute right-0 top-0" />
    </Pressable>
  );
}
