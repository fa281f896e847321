import { SplitView } from '@/components/layout/split-view';
import { ProjectListScreen } from '@/screens/projects/ProjectListScreen';

export default function ProjectsLayout() {
  return <SplitView route="projects" list={<ProjectListScreen />} />;
}
