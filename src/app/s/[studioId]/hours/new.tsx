import { useLocalSearchParams } from 'expo-router';

import { TimeEntryFormScreen } from '@/screens/hours/TimeEntryFormScreen';

export default function NewTimeEntryRoute() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <TimeEntryFormScreen projectId={projectId} />;
}
