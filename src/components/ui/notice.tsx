import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { type Accent, ACCENT_FILLS, ACCENT_OUTLINES } from '@/constants/theme';

type NoticeProps = {
  title?: string;
  message: string;
  accent?: Accent;
  icon?: IconName;
  children?: ReactNode;
};

/** A tinted message. A red one is announced as an error. */
export function Notice({ title, message, accent = 'red', icon, children }: NoticeProps) {
  const isError = accent === 'red';
  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`gap-3 rounded-2xl border p-4 ${ACCENT_FILLS[accent]} ${ACCENT_OUTLINES[accent]}`}
    >
      <View className="flex-row gap-3">
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
          tone={accent}
        />
        <View className="flex-1">
          {title ? <Text variant="title">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
