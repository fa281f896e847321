import { View, type ViewProps } from 'react-native';

import { classNames } from '@/utils/class-names';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={classNames('gap-3 rounded-2xl border border-hairline bg-card p-4', className)}
      {...props}
    />
  );
}
