import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const NoteScreen = deferredScreen('NoteScreen');

export default function NoteRoute() {
  return <NoteScreen id={useRouteId()} />;
}
