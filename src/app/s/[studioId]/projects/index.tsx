import { SplitIndex } from '@/components/layout/split-view';
import { ProjectListScreen } from '@/screens/projects/ProjectListScreen';

export default function ProjectsRoute() {
  return (
    <SplitIndex
      list={<ProjectListScreen />}
      icon="business-outline"
      hint="Choose a project to see it here."
    />
  );
}
