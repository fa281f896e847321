import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const ImportScreen = deferredScreen('ImportScreen');

export default function ImportRoute() {
  return <ImportScreen firstList={useLocalSearchParams<{ list?: string }>().list} />;
}
