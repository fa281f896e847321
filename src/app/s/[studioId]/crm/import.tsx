import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/screens/import/ImportScreen';

export default function ImportRoute() {
  return <ImportScreen firstList={useLocalSearchParams<{ list?: string }>().list} />;
}
