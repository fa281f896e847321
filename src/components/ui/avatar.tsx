import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function initialsOf(name: string) {
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

type AvatarProps = { name: string };

export function Avatar({ name }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="size-9 items-center justify-center rounded-full border border-lavender/35 bg-lavender/15"
    >
      <Text variant="tiny" tone="lavender" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
