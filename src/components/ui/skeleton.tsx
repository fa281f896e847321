import { View } from 'react-native';

type SkeletonProps = { rows?: number };

export function Skeleton({ rows = 4 }: SkeletonProps) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          className="flex-row items-center gap-3 rounded-2xl border border-hairline bg-card p-4"
        >
          <View className="size-11 rounded-xl bg-hairline" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-hairline" />
            <View className="h-3 w-2/5 rounded-full bg-hairline" />
          </View>
        </View>
      ))}
    </View>
  );
}
