import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type AvatarProps = { name: string };

export function Avatar({ name }: AvatarProps) {
  const initials = name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View
      aria-hidden
      className="size-9 items-center justify-center rounded-full border border-lavender/35 bg-lavender/15"
    >
      <Text variant="tiny" tone="lavender" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
