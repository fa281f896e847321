import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const InvoiceScreen = deferredScreen('InvoiceScreen');

export default function InvoicePageRoute() {
  const { id, page } = useLocalSearchParams<{ id: string; page: string }>();
  return <InvoiceScreen id={id} page={page} />;
}
