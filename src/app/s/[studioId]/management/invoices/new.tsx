import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const NewInvoiceScreen = deferredScreen('NewInvoiceScreen');

export default function NewInvoiceRoute() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <NewInvoiceScreen projectId={projectId} />;
}
