import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const HandOverScreen = deferredScreen('HandOverScreen');

export default function HandOverRoute() {
  return <HandOverScreen firstList={useLocalSearchParams<{ list?: string }>().list} />;
}
