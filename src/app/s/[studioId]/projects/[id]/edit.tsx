import { useLocalSearchParams } from 'expo-router';

import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectFormScreen = deferredScreen('ProjectFormScreen');

export default function EditProjectRoute() {
  const { part } = useLocalSearchParams<{ part?: string }>();
  return <ProjectFormScreen id={useRouteId()} isPhasesOnly={part === 'phases'} />;
}
