import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const TimeEntryFormScreen = deferredScreen('TimeEntryFormScreen');

export default function NewTimeEntryRoute() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <TimeEntryFormScreen projectId={projectId} />;
}
