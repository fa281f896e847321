import { Screen } from '@/components/layout/screen';
import { OpenablePhoto } from '@/components/projects/openable-photo';
import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { LiveRecordGate } from '@/components/records/record-gate';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { formatDayHeading } from '@domain/rules/calendar';
import type { SiteNote } from '@domain/schemas/projects';

type NoteDetailProps = { note: SiteNote };

function NoteDetail({ note }: NoteDetailProps) {
  const { today } = useStudio();
  const go = useGo();
  const projectRoute = `projects/${note.projectId}`;
  const deleting = useDeleteRecord('notes', note, {
    consequence: note.photos.length > 0 ? 'Its photos are deleted with it.' : undefined,
    onDeleted: () => go.back(projectRoute),
  });

  return (
    <Screen
      eyebrow="Site note"
      title={formatDayHeading(note.day, today)}
      backTo={projectRoute}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => go.to(`projects/notes/${note.id}/edit`)}
        />
      }
    >
      <WaitingChanges recordId={note.id} />
      <Card>
        <Text selectable>{note.text}</Text>
      </Card>
      {note.photos.map((photo) => (
        <OpenablePhoto key={photo.path} photo={photo} />
      ))}
      <RowGroup>
        <ProjectLinkRow projectId={note.projectId} />
      </RowGroup>
      <Ownership collection="notes" record={note} />
      <Button look="danger" label="Delete note" onPress={deleting.run} isBusy={deleting.isBusy} />
    </Screen>
  );
}

type NoteScreenProps = { id: string };

export function NoteScreen({ id }: NoteScreenProps) {
  return (
    <LiveRecordGate collection="notes" id={id}>
      {(note) => <NoteDetail note={note} />}
    </LiveRecordGate>
  );
}
