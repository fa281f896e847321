import { useLocalSearchParams } from 'expo-router';

import { WriteInvoiceScreen } from '@/screens/finance/WriteInvoiceScreen';

export default function WriteInvoiceRoute() {
  const { projectId, contactId } = useLocalSearchParams<{
    projectId?: string;
    contactId?: string;
  }>();
  return <WriteInvoiceScreen projectId={projectId} contactId={contactId} />;
}
