import { useLocalSearchParams } from 'expo-router';

import { DealFormScreen } from '@/screens/crm/DealFormScreen';

export default function NewDealRoute() {
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  return <DealFormScreen contactId={contactId} />;
}
