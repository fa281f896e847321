import { useRouteId } from '@/hooks/use-route-id';
import { NoteScreen } from '@/screens/projects/NoteScreen';

export default function NoteRoute() {
  return <NoteScreen id={useRouteId()} />;
}
