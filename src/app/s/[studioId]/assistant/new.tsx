import { deferredScreen } from '@/screens/system/deferred-screen';

const NewConversationScreen = deferredScreen('NewConversationScreen');

export default function NewConversationRoute() {
  return <NewConversationScreen />;
}
