import { RecordGate } from '@/components/records/record-gate';
import { useRouteId } from '@/hooks/use-route-id';
import { ProjectFeeScreen } from '@/screens/finance/ProjectFeeScreen';

export default function ProjectFeeRoute() {
  return (
    <RecordGate collection="projects" id={useRouteId()}>
      {(project) => <ProjectFeeScreen project={project} />}
    </RecordGate>
  );
}
