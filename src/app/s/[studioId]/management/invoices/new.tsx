import { useLocalSearchParams } from 'expo-router';

import { NewInvoiceScreen } from '@/screens/finance/NewInvoiceScreen';

export default function NewInvoiceRoute() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <NewInvoiceScreen projectId={projectId} />;
}
