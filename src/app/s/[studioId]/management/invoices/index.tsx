import { deferredScreen } from '@/screens/system/deferred-screen';

const ManagementStartScreen = deferredScreen('ManagementStartScreen');

export default function InvoicesRoute() {
  return <ManagementStartScreen />;
}
