import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectListScreen = deferredScreen('ProjectListScreen');

export default function ProjectsLayout() {
  return <SplitView route="projects" list={<ProjectListScreen />} />;
}
