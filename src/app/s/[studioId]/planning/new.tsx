import { deferredScreen } from '@/screens/system/deferred-screen';

const NewDeadlineScreen = deferredScreen('NewDeadlineScreen');

export default function NewDeadlineRoute() {
  return <NewDeadlineScreen />;
}
