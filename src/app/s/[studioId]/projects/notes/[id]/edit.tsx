import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const NoteFormScreen = deferredScreen('NoteFormScreen');

export default function EditNoteRoute() {
  return <NoteFormScreen id={useRouteId()} />;
}
