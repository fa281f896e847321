import { useRouteId } from '@/hooks/use-route-id';
import { NoteFormScreen } from '@/screens/projects/NoteFormScreen';

export default function NewNoteRoute() {
  return <NoteFormScreen projectId={useRouteId()} />;
}
