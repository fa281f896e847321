import { SplitView } from '@/components/layout/split-view';
import { ConversationsScreen } from '@/screens/assistant/ConversationsScreen';

export default function AssistantLayout() {
  return <SplitView route="assistant" list={<ConversationsScreen />} />;
}
