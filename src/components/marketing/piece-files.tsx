import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useTask } from '@/hooks/use-task';
import { fetchStoredFile } from '@/services/archive/fetch-stored-file';
import { shareZip } from '@/services/archive/share-zip';
import { shareStoredFile } from '@/services/media/share-stored-file';
import { Refusal } from '@domain/contracts/errors';
import { safeFileName } from '@domain/rules/file-name';
import { formatBytes } from '@domain/rules/words';
import type { StoredFile } from '@domain/schemas/fields';

type FileRowProps = { file: StoredFile };

function FileRow({ file }: FileRowProps) {
  const { name, mime, sizeBytes } = file;
  const sharing = useTask(() => shareStoredFile(file));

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

type PieceFilesProps = { title: string; files: StoredFile[] };

export function PieceFiles({ title, files }: PieceFilesProps) {
  const zipping = useTask(() =>
    shareZip(safeFileName(`${title}.zip`), async (zip) => {
      for (const { name, path } of files) {
        const bytes = await fetchStoredFile(path).catch(() => {
          throw new Refusal('unavailable', `${name} could not be downloaded. Try again.`);
        });
        zip.addBytes(name, bytes);
      }
    }),
  );

  return (
    <Section title="Files to post">
      <RowGroup>
        {files.map((file) => (
          <FileRow key={file.path} file={file} />
        ))}
      </RowGroup>
      {files.length > 1 && (
        <Button
          look="outline"
          icon="download-outline"
          label={`Save all ${files.length} as a zip`}
          onPress={zipping.run}
          isBusy={zipping.isBusy}
        />
      )}
    </Section>
  );
}
