import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const WriteInvoiceScreen = deferredScreen('WriteInvoiceScreen');

export default function WriteInvoiceRoute() {
  const { projectId, contactId } = useLocalSearchParams<{
    projectId?: string;
    contactId?: string;
  }>();
  return <WriteInvoiceScreen projectId={projectId} contactId={contactId} />;
}
