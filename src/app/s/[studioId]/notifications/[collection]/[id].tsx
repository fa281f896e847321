import { useLocalSearchParams } from 'expo-router';

import { TargetScreen } from '@/screens/notifications/TargetScreen';

export default function NotificationTargetRoute() {
  const { collection, id } = useLocalSearchParams<{ collection: string; id: string }>();
  return <TargetScreen collection={collection} id={id} />;
}
