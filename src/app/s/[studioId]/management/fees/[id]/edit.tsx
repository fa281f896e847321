import { RecordGate } from '@/components/records/record-gate';
import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const FeeFormScreen = deferredScreen('FeeFormScreen');

export default function FeeFormRoute() {
  return (
    <RecordGate collection="projects" id={useRouteId()}>
      {(project) => <FeeFormScreen project={project} />}
    </RecordGate>
  );
}
