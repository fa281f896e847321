import { useRouteId } from '@/hooks/use-route-id';
import { NoteFormScreen } from '@/screens/projects/NoteFormScreen';

export default function EditNoteRoute() {
  return <NoteFormScreen id={useRouteId()} />;
}
