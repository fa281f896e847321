import { NewConversationScreen } from '@/screens/assistant/NewConversationScreen';

export default function NewConversationRoute() {
  return <NewConversationScreen />;
}
