import { OpenablePhoto } from '@/components/projects/openable-photo';
import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { LiveRecordGate } from '@/components/records/record-gate';
import { RecordScreen } from '@/components/records/record-screen';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { formatDayHeading } from '@domain/rules/calendar';
import type { SiteNote } from '@domain/schemas/projects';

type NoteDetailProps = { note: SiteNote };

function NoteDetail({ note }: NoteDetailProps) {
  const { today } = useStudio();

  return (
    <RecordScreen
      collection="notes"
      record={note}
      title={formatDayHeading(note.day, today)}
      backTo={`projects/${note.projectId}`}

      consequence={note.photos.length > 0 ? 'Its photos are deleted with it.' : undefined}
    >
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
    </RecordScreen>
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
