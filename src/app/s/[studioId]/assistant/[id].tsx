import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ConversationScreen = deferredScreen('ConversationScreen');

export default function ConversationRoute() {
  // A "/" in a mistyped link would otherwise become part of the messages' path.
  const id = encodeURIComponent(useRouteId());
  return <ConversationScreen key={id} id={id} />;
}
