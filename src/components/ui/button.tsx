import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

const LOOKS = {
  solid: { frame: 'bg-lavender', tone: 'onBright' },
  outline: { frame: 'border border-edge', tone: 'ink' },
  danger: { frame: 'border border-red/35 bg-red/10', tone: 'red' },
  text: { frame: '', tone: 'lavender' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  look = 'solid',
  icon,
  isBusy,
  isDisabled,
  className,
}: ButtonProps) {
  const { frame, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      // Not while busy, since a browser takes the focus from a disabled button.
      disabled={isDisabled}
      onPress={() => isBusy || onPress()}
      className={classNames(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70',
        frame,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[tone]} />
      ) : (
        <>
          {icon && <Icon name={icon} tone={tone} />}
          <Text variant="title" tone={tone} className="shrink text-center">
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}
