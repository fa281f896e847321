import { useIsWide } from '@/hooks/use-is-wide';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ConversationsScreen = deferredScreen('ConversationsScreen');
const NewConversationScreen = deferredScreen('NewConversationScreen');

export default function AssistantRoute() {
  return useIsWide() ? <NewConversationScreen isIndex /> : <ConversationsScreen />;
}
