import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const TargetScreen = deferredScreen('TargetScreen');

export default function NotificationTargetRoute() {
  const { collection, id } = useLocalSearchParams<{ collection: string; id: string }>();
  return <TargetScreen collection={collection} id={id} />;
}
