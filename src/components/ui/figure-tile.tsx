import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { type Accent, ACCENT_FILLS, ACCENT_OUTLINES } from '@/constants/theme';
import { classNames } from '@/utils/class-names';
import { pressOnSpace } from '@/utils/press-on-space';

/** Two equal tiles to a wrapping row, or one where a long figure needs the room. */
export const HALF_ROW_CLASSES = 'min-w-[45%] max-w-full grow min-[360px]:min-w-[48.7%]';

type FigureTileProps = {
  kind: 'button' | 'radio' | 'checkbox';
  label: string;
  figure: string;
  accent: Accent;
  isOn?: boolean;
  onPress: () => void;
  className?: string;
  /** Under the figure. */
  children?: ReactNode;
};

/** A count or a sum that, when chosen, shows what it counts. */
export function FigureTile({
  kind,
  label,
  figure,
  accent,
  isOn,
  onPress,
  className,
  children,
}: FigureTileProps) {
  return (
    <Pressable
      role={kind}
      {...(kind === 'button'
        ? { 'aria-current': isOn || undefined, onPress: () => onPress() }
        : { 'aria-checked': isOn, ...pressOnSpace(() => onPress()) })}
      className={classNames(
        'rounded-2xl border px-3 py-2.5 active:opacity-70',
        isOn ? `${ACCENT_FILLS[accent]} ${ACCENT_OUTLINES[accent]}` : 'border-hairline',
        kind === 'button' && !isOn && 'bg-card',
        className,
      )}
    >
      <Text variant="eyebrow" tone={accent}>
        {label}
      </Text>
      <Text variant="headline">{figure}</Text>
      {children}
    </Pressable>
  );
}
