import { OpenablePhoto } from '@/components/projects/openable-photo';
import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { RecordGate } from '@/components/records/record-gate';
import { RecordScreen } from '@/components/records/record-screen';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useOpenFile } from '@/hooks/projects/use-open-file';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { isPreviewable } from '@/utils/is-previewable';
import { dayIn, formatDay } from '@domain/rules/dates';
import { formatBytes, joinFacts } from '@domain/rules/words';
import type { ProjectDocument } from '@domain/schemas/projects';

type DocumentDetailProps = { document: ProjectDocument };

function DocumentDetail({ document }: DocumentDetailProps) {
  const { name, file, projectId } = document;
  const { studio } = useStudio();
  const uploader = useRecord('members', document.createdBy);
  const opening = useOpenFile(file);

  return (
    <RecordScreen
      collection="documents"
      record={document}
      title={name}
      backTo={`projects/${projectId}`}
    >
      {isPreviewable(file.mime) && <OpenablePhoto photo={file} />}
      <Button icon="open-outline" label="Open" onPress={opening.run} isBusy={opening.isBusy} />
      <RowGroup>
        <GroupRow
          icon="document-outline"
          label="File"
          title={joinFacts(file.name, formatBytes(file.sizeBytes))}
        />
        <GroupRow
          icon="cloud-upload-outline"
          label="Uploaded"
          title={joinFacts(formatDay(dayIn(studio.timeZone, document.createdAt)), uploader?.name)}
        />
        <ProjectLinkRow projectId={projectId} />
      </RowGroup>
      <Ownership collection="documents" record={document} />
    </RecordScreen>
  );
}

type DocumentScreenProps = { id: string };

export function DocumentScreen({ id }: DocumentScreenProps) {
  return (
    <RecordGate collection="documents" id={id}>
      {(document) => <DocumentDetail document={document} />}
    </RecordGate>
  );
}
