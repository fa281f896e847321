import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

type RowGroupProps = { children: ReactNode };

/** One card of rows, divided by hairlines. */
export function RowGroup({ children }: RowGroupProps) {
  return (
    <View className="overflow-hidden rounded-2xl border border-hairline bg-card">
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          className={index > 0 ? 'border-t border-hairline' : undefined}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

export const GROUP_ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

type GroupRowProps = {
  icon?: IconName;
  /** Above the title, where the row shows a field's value. */
  label?: string;
  title: string;
  caption?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
};

export function GroupRowText({
  icon,
  label,
  title,
  caption,
  tone,
  leading,
}: Omit<GroupRowProps, 'trailing' | 'isSelected' | 'onPress'>) {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'lavender'} />}
      <View className="flex-1">
        {label ? <Text variant="caption">{label}</Text> : null}
        <Text tone={tone} selectable={Boolean(label)}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </>
  );
}

export function GroupRow({ trailing, isSelected, onPress, ...text }: GroupRowProps) {
  if (!onPress) {
    return (
      <View className={GROUP_ROW_CLASSES}>
        <GroupRowText {...text} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      aria-current={isSelected || undefined}
      className={`${GROUP_ROW_CLASSES} active:bg-well ${isSelected ? 'bg-lavender/10' : 'bg-transparent'}`}
    >
      <GroupRowText {...text} />
      {trailing}
      <Icon name="chevron-forward" tone="faint" size={18} />
    </Pressable>
  );
}
