import { ActivityIndicator } from 'react-native';

import { GroupRow } from '@/components/ui/row-group';
import { COLORS } from '@/constants/theme';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { exportStudio, MISSING_LIST_NAME, useArchiveStore } from '@/stores/archive-store';
import { Refusal } from '@domain/contracts/errors';
import { safeFileName } from '@domain/rules/file-name';
import { countOf } from '@domain/rules/words';

export function ExportStudioRow() {
  const { studio, today } = useStudio();
  const progress = useArchiveStore((state) => state.progress);

  const exporting = useTask(async () => {
    const missingCount = await exportStudio(safeFileName(`${today} ${studio.name}.zip`));
    if (missingCount === 0) return showToast('Studio exported');
    throw new Refusal(
      'unavailable',
      `The export lacks ${countOf(missingCount, 'file')} that could not be fetched. See ${MISSING_LIST_NAME} in the zip.`,
    );
  });

  return (
    <GroupRow
      icon="archive-outline"
      title="Export the studio"
      caption={progress ?? 'Records, invoices and files, as one zip'}
      trailing={
        progress !== null && <ActivityIndicator aria-label="Exporting" color={COLORS.lavender} />
      }
      onPress={progress === null ? exporting.run : undefined}
    />
  );
}
