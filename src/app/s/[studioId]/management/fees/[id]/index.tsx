import { RecordGate } from '@/components/records/record-gate';
import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectFeeScreen = deferredScreen('ProjectFeeScreen');

export default function ProjectFeeRoute() {
  return (
    <RecordGate collection="projects" id={useRouteId()}>
      {(project) => <ProjectFeeScreen project={project} />}
    </RecordGate>
  );
}
