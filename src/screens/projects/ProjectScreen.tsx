import { View } from 'react-native';

import { AskAboutButton } from '@/components/assistant/ask-about-button';
import { ProjectFinance } from '@/components/finance/project-finance';
import { ArchiveButton } from '@/components/projects/archive-button';
import { NoteDraftRow } from '@/components/projects/note-draft-row';
import { ProjectDeadlines } from '@/components/projects/project-deadlines';
import { ProjectDocuments } from '@/components/projects/project-documents';
import { ProjectFacts } from '@/components/projects/project-facts';
import { ProjectNotes } from '@/components/projects/project-notes';
import { ProjectPhases } from '@/components/projects/project-phases';
import { ProjectSummary } from '@/components/projects/project-summary';
import { Ownership } from '@/components/records/ownership';
import { RecordGate } from '@/components/records/record-gate';
import { RecordScreen } from '@/components/records/record-screen';
import { ShortcutRow } from '@/components/ui/shortcut-row';
import { ProjectAssets } from '@/components/visuals/project-assets';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { findDeadlines } from '@domain/queries/deadlines';
import { findDocuments } from '@domain/queries/documents';
import { describeProjectDeletion } from '@domain/rules/project-deletion';
import type { Project } from '@domain/schemas/projects';

type ProjectDetailProps = { project: Project };

function ProjectDetail({ project }: ProjectDetailProps) {
  const { id, name } = project;
  const go = useGo();
  const planning = usePlanningView();
  const addNote = () => go.to(`projects/${id}/new-note`);
  const addDeadline = () => go.to(`projects/${id}/new-deadline`);
  const consequence = describeProjectDeletion({
    documents: findDocuments(useRecords('documents'), { projectId: id }).length,
    deadlines: findDeadlines(useRecords('deadlines'), { projectId: id }).length,
  });

  return (
    <RecordScreen
      collection="projects"
      record={project}
      title={name}
      backTo="projects"
      consequence={consequence}
      actions={<AskAboutButton mention={{ type: 'project', id, label: name }} />}
    >
      <NoteDraftRow projectId={id} onPress={addNote} />
      <View className="gap-2">
        <ProjectSummary project={project} />
        <ShortcutRow
          shortcuts={[
            { label: 'New site note', icon: 'camera-outline', open: addNote },
            { label: 'New deadline', icon: 'flag-outline', open: addDeadline },
            {
              label: 'Calendar',
              icon: 'calendar-outline',
              open: () => planning.open({ projectId: id }),
            },
          ]}
        />
        <ProjectFacts project={project} />
      </View>
      <ProjectPhases project={project} />
      <ProjectDeadlines projectId={id} onAdd={addDeadline} />
      <ProjectDocuments projectId={id} />
      <ProjectNotes projectId={id} onAdd={addNote} />
      <ProjectAssets projectId={id} />
      <ProjectFinance project={project} />
      <Ownership collection="projects" record={project} />
      <ArchiveButton project={project} />
    </RecordScreen>
  );
}

type ProjectScreenProps = { id: string };

export function ProjectScreen({ id }: ProjectScreenProps) {
  return (
    <RecordGate collection="projects" id={id}>
      {(project) => <ProjectDetail project={project} />}
    </RecordGate>
  );
}
