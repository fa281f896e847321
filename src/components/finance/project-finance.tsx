import { FeeSummary } from '@/components/finance/fee-summary';
import { Loaded } from '@/components/ui/loaded';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFeeReports } from '@/hooks/finance/use-fee-reports';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import type { Project } from '@domain/schemas/projects';

type ProjectFinanceProps = { project: Project };

function ProjectFee({ project }: ProjectFinanceProps) {
  const {
    reports: [report],
    load,
  } = useFeeReports([project.id]);
  return (
    <Loaded load={load} skeletonRows={2}>
      {report && <FeeSummary report={report} />}
    </Loaded>
  );
}

/** On a project's screen: a way to log time and, for studio owners, how it stands against its fee. */
export function ProjectFinance({ project }: ProjectFinanceProps) {
  const { isStudioOwner } = useStudio();
  const go = useGo();

  return (
    <Section title={isStudioOwner ? 'Fee and hours' : 'Hours'}>
      {isStudioOwner && <ProjectFee project={project} />}
      <RowGroup>
        {isStudioOwner && (
          <GroupRow
            icon="wallet-outline"
            title="Fee by phase, and invoices"
            onPress={() => go.toRecord('fees', project.id)}
          />
        )}
        <GroupRow
          icon="time-outline"
          title="Log time"
          onPress={() => go.to(`hours/new?projectId=${project.id}`)}
        />
      </RowGroup>
    </Section>
  );
}
