import { useIsWide } from '@/hooks/use-is-wide';
import { ConversationsScreen } from '@/screens/assistant/ConversationsScreen';
import { NewConversationScreen } from '@/screens/assistant/NewConversationScreen';

export default function AssistantRoute() {
  return useIsWide() ? <NewConversationScreen isIndex /> : <ConversationsScreen />;
}
