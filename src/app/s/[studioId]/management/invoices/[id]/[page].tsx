import { useLocalSearchParams } from 'expo-router';

import { InvoiceScreen } from '@/screens/finance/InvoiceScreen';

export default function InvoicePageRoute() {
  const { id, page } = useLocalSearchParams<{ id: string; page: string }>();
  return <InvoiceScreen id={id} page={page} />;
}
