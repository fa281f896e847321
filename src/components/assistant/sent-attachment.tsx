import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { useOpenFile } from '@/hooks/projects/use-open-file';
import { isPreviewable } from '@/utils/is-previewable';
import { formatBytes } from '@domain/rules/words';
import type { StoredFile } from '@domain/schemas/fields';

type SentAttachmentProps = { file: StoredFile };

export function SentAttachment({ file }: SentAttachmentProps) {
  const { path, name, mime, sizeBytes } = file;
  const opening = useOpenFile(file);

  return (
    <Pressable
      role="button"
      aria-label={`Open ${name}`}
      aria-busy={opening.isBusy}
      onPress={() => opening.run()}
      className="max-w-full active:opacity-70"
    >
      {isPreviewable(mime) ? (
        <StoredImage path={path} alt={name} className="size-36 rounded-2xl" />
      ) : (
        <View className="max-w-72 flex-row items-center gap-3 rounded-2xl border border-hairline bg-card p-2 pr-4">
          <IconTile icon="document-text-outline" />
          <View className="shrink">
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption">{formatBytes(sizeBytes)}</Text>
          </View>
        </View>
      )}
    </Pressable>
  );
}
