import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { classNames } from '@/utils/class-names';

const MAX_SHOWN = 9;

export const badgeText = (count: number) => (count > MAX_SHOWN ? `${MAX_SHOWN}+` : `${count}`);

type CountBadgeProps = { count: number; className?: string };

export function CountBadge({ count, className }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      className={classNames(
        'min-w-[18px] items-center rounded-full bg-lavender px-1 py-px',
        className,
      )}
    >
      <Text variant="tiny" tone="onBright" maxFontSizeMultiplier={1.3}>
        {badgeText(count)}
      </Text>
    </View>
  );
}
