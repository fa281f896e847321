import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectListScreen = deferredScreen('ProjectListScreen');

export default function ProjectsRoute() {
  return (
    <SplitIndex
      list={<ProjectListScreen />}
      icon="business-outline"
      hint="Choose a project to see it here."
    />
  );
}
