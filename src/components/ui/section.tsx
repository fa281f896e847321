import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Accent } from '@/constants/theme';

type SectionProps = {
  title: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** Content under an eyebrow. */
export function Section({ title, accent = 'lavender', action, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="eyebrow" tone={accent} className="shrink py-1">
          {title}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-2 min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text variant="label" tone="lavender">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
