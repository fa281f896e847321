import { useLocalSearchParams } from 'expo-router';

import { ProjectFormScreen } from '@/screens/projects/ProjectFormScreen';

export default function NewProjectRoute() {
  const { dealId, clientId } = useLocalSearchParams<{ dealId?: string; clientId?: string }>();
  return <ProjectFormScreen dealId={dealId} clientId={clientId} />;
}
