import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectFormScreen = deferredScreen('ProjectFormScreen');

export default function NewProjectRoute() {
  const { dealId, clientId } = useLocalSearchParams<{ dealId?: string; clientId?: string }>();
  return <ProjectFormScreen dealId={dealId} clientId={clientId} />;
}
