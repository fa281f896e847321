import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ConversationsScreen = deferredScreen('ConversationsScreen');

export default function AssistantLayout() {
  return <SplitView route="assistant" list={<ConversationsScreen />} />;
}
