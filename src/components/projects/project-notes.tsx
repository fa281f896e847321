import { NoteCard } from '@/components/projects/note-card';
import { Button } from '@/components/ui/button';
import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { usePagedRecords } from '@/hooks/use-paged-records';

const PAGE_SIZE = 5;

type ProjectNotesProps = { projectId: string; onAdd: () => void };

export function ProjectNotes({ projectId, onAdd }: ProjectNotesProps) {
  const { records, load, hasMore, loadMore } = usePagedRecords(
    'notes',
    { where: [['projectId', '==', projectId]], newestBy: 'day' },
    PAGE_SIZE,
  );
  // The server orders the notes of one day by their ids.
  const notes = [...records].sort(
    (a, b) => b.day.localeCompare(a.day) || b.createdAt - a.createdAt,
  );

  return (
    <Section title="Site notes" action={{ label: 'Add note', onPress: onAdd }}>
      <Loaded load={load} skeletonRows={1}>
        {notes.length === 0 && (
          <EmptyLine
            icon="camera-outline"
            message="Record what you saw and agreed on site, with photos."
          />
        )}
        {notes.map((note) => (
          <NoteCard key={note.id} note={note} />
        ))}
        {hasMore && <Button look="text" label="Show earlier notes" onPress={loadMore} />}
      </Loaded>
    </Section>
  );
}
