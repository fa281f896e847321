import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { type Accent, ACCENT_FILLS, ACCENT_OUTLINES } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

type RowCardProps = {
  /** An element takes the tile's place. */
  icon: IconName | ReactElement;
  accent?: Accent;
  eyebrow?: string;
  title: string;
  caption?: string;
  isSelected?: boolean;
  isTinted?: boolean;
  onPress: () => void;
  /** Before the chevron: an amount or a tag. */
  trailing?: ReactNode;
  /** Under the caption: a progress bar. */
  children?: ReactNode;
};

export function RowCard({
  icon,
  accent = 'lavender',
  eyebrow,
  title,
  caption,
  isSelected,
  isTinted,
  onPress,
  trailing,
  children,
}: RowCardProps) {
  const tint = isSelected ? 'lavender' : accent;
  return (
    <Pressable
      role="button"
      aria-current={isSelected || undefined}
      onPress={() => onPress()}
      className={classNames(
        'flex-row items-center gap-3 rounded-2xl border p-4 active:opacity-70',
        isSelected || isTinted
          ? `${ACCENT_FILLS[tint]} ${ACCENT_OUTLINES[tint]}`
          : 'border-hairline bg-card',
      )}
    >
      {typeof icon === 'string' ? <IconTile icon={icon} accent={accent} /> : icon}
      <View className="flex-1">
        {eyebrow ? (
          <Text variant="eyebrow" tone={accent} numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      <Icon name="chevron-forward" tone="faint" size={18} />
    </Pressable>
  );
}
