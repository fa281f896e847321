import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';
import { shareFile } from '@/services/media/share-file';
import { call } from '@/stores/server-calls';
import type { CrmList } from '@domain/schemas/crm';

type ListMenuProps = { list: CrmList };

export function ListMenu({ list }: ListMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const go = useGo();
  const exporting = useTask(async () => shareFile(await call('exportList', { list })));

  const closeThen = (act: () => void) => () => {
    setIsOpen(false);
    act();
  };

  return (
    <>
      <IconButton
        icon={exporting.isBusy ? 'hourglass-outline' : 'ellipsis-horizontal'}
        label="Import, export and hand over"
        isDisabled={exporting.isBusy}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Manage ${list}`} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <GroupRow
              icon="download-outline"
              title="Import a file"
              caption="CSV, Excel or vCard"
              onPress={closeThen(() => go.to(`crm/import?list=${list}`))}
            />
            <GroupRow
              icon="share-outline"
              title={`Export all ${list}`}
              caption="A CSV file for Excel or Numbers"
              onPress={closeThen(exporting.run)}
            />
            <GroupRow
              icon="swap-horizontal-outline"
              title="Hand over records"
              caption="Give several to a colleague at once"
              onPress={closeThen(() => go.to(`crm/hand-over?list=${list}`))}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
