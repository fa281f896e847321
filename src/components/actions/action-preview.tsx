import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { changedLines } from '@domain/rules/changed-lines';
import { countOf, joinFacts } from '@domain/rules/words';
import type { PreviewRow } from '@domain/schemas/action';

function Change({ label, ...sides }: PreviewRow) {
  const { before, after, keptCount } = changedLines(sides.before, sides.after ?? '');
  const arrow = sides.before?.includes('\n') ? '\n→  ' : '  →  ';

  return (
    <View>
      <Text variant="caption">
        {joinFacts(label, keptCount > 0 && `${countOf(keptCount, 'other line')} unchanged`)}
      </Text>
      <Text selectable>
        {before !== null && (
          <Text tone="soft">
            <Text tone="soft" className={before ? 'line-through' : undefined}>
              {before || 'Empty'}
            </Text>
            {after !== null && arrow}
          </Text>
        )}
        {after === '' ? 'Empty' : after}
      </Text>
    </View>
  );
}

type ActionPreviewProps = { rows: PreviewRow[] };

export function ActionPreview({ rows }: ActionPreviewProps) {
  if (rows.length === 0) return null;
  return (
    <View className="gap-2 rounded-xl bg-well p-3">
      {rows.map((row, index) => (
        <Change key={index} {...row} />
      ))}
    </View>
  );
}
