import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { ProjectRow } from '@/components/projects/project-row';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useGo } from '@/hooks/use-go';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import { optionsOf } from '@/utils/options';
import { findProjects, type ProjectFilter } from '@domain/queries/projects';
import { PROJECT_STATUSES } from '@domain/schemas/projects';

const VIEWS = ['all', 'mine', ...PROJECT_STATUSES] as const;

export function ProjectListScreen() {
  const { me } = useStudio();
  const [search, setSearch] = useViewState('projects/search', '');
  const [view, setView] = useViewState<(typeof VIEWS)[number]>('projects/view', 'all');
  const projects = useRecords('projects');
  const load = useLoadState('projects');
  const selectedId = useStudioRoute()[1];
  const go = useGo();
  const addProject = () => go.to('projects/new');

  // Archived projects stay out of the way until somebody looks for one.
  const status = search ? undefined : 'current';
  const filter: ProjectFilter =
    view === 'mine' ? { status, ownerId: me.id } : { status: view === 'all' ? status : view };

  return (
    <Screen
      title="Projects"
      scrolls={false}
      actions={<IconButton isSolid icon="add" label="New project" onPress={addProject} />}
    >
      {projects.length > 0 && (
        <View className="gap-2 px-5 pb-2">
          <SearchField label="Search projects" value={search} onChange={setSearch} />
          <Chips scrolls label="Show" options={optionsOf(VIEWS)} value={view} onChange={setView} />
        </View>
      )}
      <RecordList
        records={findProjects(projects, { ...filter, search })}
        load={load}
        renderRow={(project) => (
          <ProjectRow project={project} isSelected={project.id === selectedId} />
        )}
        empty={
          projects.length > 0 ? (
            <EmptyState
              icon="search-outline"
              message="No project matches. Try another search or filter."
            />
          ) : (
            <EmptyState
              icon="business-outline"
              message="No projects yet. Start one from a template, or from a won deal."
            >
              <Button icon="add" label="Add project" onPress={addProject} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
