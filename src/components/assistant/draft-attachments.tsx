import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { removeAttachment, uploadAttachment } from '@/stores/assistant/draft-attachments';
import type { DraftAttachment } from '@/stores/assistant/draft-store';
import { isPreviewable } from '@/utils/is-previewable';
import { formatBytes } from '@domain/rules/words';

const THUMBNAIL = { width: 44, height: 44, borderRadius: 12 };

type AttachmentTileProps = { draftKey: string; attachment: DraftAttachment };

function AttachmentTile({ draftKey, attachment }: AttachmentTileProps) {
  const { file, progress, stored, error } = attachment;

  return (
    <View
      className={`w-60 flex-row items-center rounded-2xl border bg-card py-1.5 pl-1.5 ${error ? 'border-red/35' : 'border-hairline'}`}
    >
      {isPreviewable(file.mime) ? (
        <Image source={{ uri: file.uri }} accessibilityLabel={file.name} style={THUMBNAIL} />
      ) : (
        <IconTile icon="document-text-outline" />
      )}
      <View className="flex-1 gap-0.5 pl-2.5">
        <Text variant="label" numberOfLines={1}>
          {file.name}
        </Text>
        {stored || error ? (
          <Text variant="caption" tone={stored ? 'soft' : 'red'} numberOfLines={1}>
            {stored ? formatBytes(stored.sizeBytes) : 'Failed'}
          </Text>
        ) : (
          <ProgressBar
            label={`Uploading ${file.name}`}
            percent={progress * 100}
            accent="lavender"
          />
        )}
      </View>
      {error ? (
        <IconButton
          icon="refresh"
          tone="lavender"
          label={`Retry ${file.name}`}
          onPress={() => uploadAttachment(draftKey, attachment)}
        />
      ) : null}
      <IconButton
        icon="close"
        tone="soft"
        label={`Remove ${file.name}`}
        onPress={() => removeAttachment(draftKey, attachment)}
      />
    </View>
  );
}

type DraftAttachmentsProps = { draftKey: string; attachments: DraftAttachment[] };

export function DraftAttachments({ draftKey, attachments }: DraftAttachmentsProps) {
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 px-2 pt-2"
    >
      {attachments.map((attachment) => (
        <AttachmentTile key={attachment.id} draftKey={draftKey} attachment={attachment} />
      ))}
    </ScrollView>
  );
}
