import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useTask } from '@/hooks/use-task';
import { requireMediaStore } from '@/services/media/require-media-store';
import { shareFile } from '@/services/media/share-file';
import { formatBytes } from '@domain/rules/words';
import type { StoredFile } from '@domain/schemas/fields';

type FileRowProps = { file: StoredFile };

function FileRow({ file: { path, name, mime, sizeBytes } }: FileRowProps) {
  const sharing = useTask(async () =>
    shareFile({ name, mime, url: await requireMediaStore().getUrl(path) }),
  );

  return (
    <GroupRow
      icon={mime === 'video/mp4' ? 'videocam-outline' : 'image-outline'}
      title={name}
      caption={formatBytes(sizeBytes)}
      trailing={
        <IconButton
          icon="share-outline"
          tone="lavender"
          label={`Save or share ${name}`}
          onPress={sharing.run}
          isDisabled={sharing.isBusy}
        />
      }
    />
  );
}

type PieceFilesProps = { files: StoredFile[] };

export function PieceFiles({ files }: PieceFilesProps) {
  return (
    <Section title="Files to post">
      <RowGroup>
        {files.map((file) => (
          <FileRow key={file.path} file={file} />
        ))}
      </RowGroup>
    </Section>
  );
}
