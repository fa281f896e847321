import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { classNames } from '@/utils/class-names';

export type FieldProps = { label: string; hint?: string; error?: string; className?: string };

/** A control with its label above and its error below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={classNames('gap-1.5', className)}>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function fieldBoxClasses(error: string | undefined) {
  return `min-h-[50px] rounded-2xl border bg-well px-4 py-3 ${error ? 'border-red' : 'border-edge'}`;
}
