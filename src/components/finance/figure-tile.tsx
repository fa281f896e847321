import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Accent, ACCENT_FILLS, ACCENT_OUTLINES } from '@/constants/theme';

type FigureTileProps = {
  label: string;
  value: string;
  accent: Accent;
  isSelected?: boolean;
  onPress: () => void;
  children?: ReactNode;
};

/** For a wrapping row: two fit side by side, and a long amount takes a line of its own. */
export function FigureTile({
  label,
  value,
  accent,
  isSelected,
  onPress,
  children,
}: FigureTileProps) {
  return (
    <Pressable
      role="button"
      aria-current={isSelected || undefined}
      onPress={() => onPress()}
      className={`min-w-[48%] max-w-full grow gap-0.5 rounded-2xl border p-4 active:opacity-70 ${isSelected ? `${ACCENT_OUTLINES[accent]} ${ACCENT_FILLS[accent]}` : 'border-hairline bg-card'}`}
    >
      <Text variant="eyebrow" tone={accent}>
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
      {children}
    </Pressable>
  );
}
