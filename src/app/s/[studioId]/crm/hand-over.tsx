import { useLocalSearchParams } from 'expo-router';

import { HandOverScreen } from '@/screens/crm/HandOverScreen';

export default function HandOverRoute() {
  return <HandOverScreen firstList={useLocalSearchParams<{ list?: string }>().list} />;
}
