import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const DealFormScreen = deferredScreen('DealFormScreen');

export default function NewDealRoute() {
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  return <DealFormScreen contactId={contactId} />;
}
