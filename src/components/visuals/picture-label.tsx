import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type PictureLabelProps = { label: string; className: string };

/** A few words over a picture. `className` places them. */
export function PictureLabel({ label, className }: PictureLabelProps) {
  return (
    <View
      className={`pointer-events-none absolute rounded-lg bg-page/70 px-1.5 py-0.5 ${className}`}
    >
      <Text variant="tiny" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
