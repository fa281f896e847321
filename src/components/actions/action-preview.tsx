import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { PreviewRow } from '@domain/schemas/action';

type ActionPreviewProps = { rows: PreviewRow[] };

export function ActionPreview({ rows }: ActionPreviewProps) {
  if (rows.length === 0) return null;
  return (
    <View className="gap-2 rounded-xl bg-well p-3">
      {rows.map(({ label, before, after }, index) => (
        <View key={index}>
          <Text variant="caption">{label}</Text>
          <Text selectable>
            {before !== null && (
              <Text tone="soft">
                <Text tone="soft" className={before ? 'line-through' : undefined}>
                  {before || 'Empty'}
                </Text>
                {before.includes('\n') ? '\n→\n' : '  →  '}
              </Text>
            )}
            {after || 'Empty'}
          </Text>
        </View>
      ))}
    </View>
  );
}
