import { useState } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { describeError } from '@/services/firebase/describe-error';
import type { LocalFile } from '@/services/media/media-store';
import { pickDocuments, pickPhotos } from '@/services/media/pick-files';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';
import { attachFiles } from '@/stores/assistant/draft-attachments';
import { FILE_MAX_BYTES } from '@domain/limits';
import { ATTACHMENTS_MAX } from '@domain/limits/conversations';
import { formatBytes } from '@domain/rules/words';

type AttachSheetProps = { draftKey: string; onClose: () => void };

function AttachSheet({ draftKey, onClose }: AttachSheetProps) {
  const [error, setError] = useState<string>();

  // The sheet stays under the picker, so that after a refusal another way is one tap off.
  function attach(picking: Promise<LocalFile[]>) {
    picking
      .then((files) => attachFiles(draftKey, files))
      .then(onClose, (failure: unknown) => setError(describeError(failure)));
  }

  return (
    <Sheet title="Attach" onClose={onClose}>
      {error ? <Notice message={error} /> : null}
      {hasMediaStore() ? (
        <RowGroup>
          <GroupRow
            icon="images-outline"
            title="Photos"
            onPress={() => attach(pickPhotos('library', ATTACHMENTS_MAX))}
          />
          {Platform.OS !== 'web' && (
            <GroupRow
              icon="camera-outline"
              title="Camera"
              onPress={() => attach(pickPhotos('camera'))}
            />
          )}
          <GroupRow
            icon="document-text-outline"
            title="Documents"
            onPress={() => attach(pickDocuments({ multiple: true }))}
          />
        </RowGroup>
      ) : (
        <Notice accent="gold" message={NO_MEDIA_STORE_MESSAGE} />
      )}
      <Text variant="caption">
        Up to {ATTACHMENTS_MAX} files of {formatBytes(FILE_MAX_BYTES)} each.
      </Text>
    </Sheet>
  );
}

type AttachButtonProps = { draftKey: string; isDisabled: boolean };

export function AttachButton({ draftKey, isDisabled }: AttachButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="attach"
        label="Attach"
        tone="soft"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AttachSheet draftKey={draftKey} onClose={() => setIsOpen(false)} />}
    </>
  );
}
