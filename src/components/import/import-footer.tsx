import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ImportDraft, ImportFlow } from '@/hooks/import/use-import-flow';
import { useUndoImport } from '@/hooks/import/use-undo-import';
import { useGo } from '@/hooks/use-go';
import { countOf } from '@domain/rules/words';
import type { Import } from '@domain/schemas/import';

type ImportFooterProps = {
  flow: ImportFlow;
  draft: ImportDraft;
  /** The server's record of the run, once it has begun. */
  progress?: Import;
};

export function ImportFooter({ flow, draft, progress }: ImportFooterProps) {
  const go = useGo();
  const undoing = useUndoImport(flow.startOver);
  const { request, preview, result } = draft;
  const { list, dayOrder } = request.choices;

  if (flow.importing.isBusy) {
    const { written = 0, total = 0 } = progress ?? {};
    return (
      <View className="min-h-12 justify-center gap-2">
        <Text variant="label">
          {total > 0
            ? `Saved ${written.toLocaleString('en')} of ${countOf(total, 'record')}`
            : 'Starting the import'}
        </Text>
        <ProgressBar label="Import" percent={total > 0 ? (written / total) * 100 : 0} />
      </View>
    );
  }

  if (result) {
    return (
      <View className="flex-row gap-3">
        {progress?.total !== 0 && (
          <Button
            look="outline"
            label="Undo import"
            isBusy={undoing.isBusy}
            onPress={() => undoing.run(request.importId)}
            className="flex-1"
          />
        )}
        <Button
          label={`Show ${list}`}
          onPress={() => go.replace(`crm/${list}`)}
          className="flex-1"
        />
      </View>
    );
  }

  const acceptedCount = preview.rows.filter(({ outcome }) => outcome !== 'refused').length;
  const awaitsDayOrder = preview.ambiguousDay !== null && !dayOrder;
  return (
    <View className="flex-row gap-3">
      <Button
        look="outline"
        label="Cancel"
        isDisabled={flow.isReading}
        onPress={flow.startOver}
        className="flex-1"
      />
      <Button
        label={awaitsDayOrder ? 'Choose the day first' : `Import ${countOf(acceptedCount, 'row')}`}
        isBusy={flow.isReading}
        isDisabled={awaitsDayOrder || acceptedCount === 0}
        onPress={flow.importing.run}
        className="flex-[2]"
      />
    </View>
  );
}
