import { useState } from 'react';
import { View } from 'react-native';

import { FeeRow } from '@/components/finance/fee-row';
import { ScreenBody } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useFeeReports } from '@/hooks/finance/use-fee-reports';
import { useGo } from '@/hooks/use-go';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import { optionsOf } from '@/utils/options';
import { FEE_REPORTS_PER_CALL } from '@domain/limits/finance';
import { findProjects } from '@domain/queries/projects';
import { PROJECT_STATUSES, type ProjectStatus } from '@domain/schemas/projects';

type FeeRowsProps = { projectIds: string[] };

function FeeRows({ projectIds }: FeeRowsProps) {
  const { reports, load } = useFeeReports(projectIds);
  const selectedId = useStudioRoute()[2];
  return (
    <Loaded load={load} skeletonRows={projectIds.length}>
      {reports.map((report) => (
        <FeeRow
          key={report.projectId}
          report={report}
          isSelected={report.projectId === selectedId}
        />
      ))}
    </Loaded>
  );
}

export function FeesPanel() {
  const go = useGo();
  const [status, setStatus] = useViewState<ProjectStatus>('management/fees', 'active');
  const [shownPages, setShownPages] = useState(1);
  const projects = useRecords('projects');
  const load = useLoadState('projects');
  const ids = findProjects(projects, { status }).map(({ id }) => id);
  const pages = Array.from({ length: Math.ceil(ids.length / FEE_REPORTS_PER_CALL) }, (_, page) =>
    ids.slice(page * FEE_REPORTS_PER_CALL, (page + 1) * FEE_REPORTS_PER_CALL),
  );

  return (
    <ScreenBody>
      <View className="gap-2">
        <Chips
          scrolls
          label="Projects"
          options={optionsOf(PROJECT_STATUSES)}
          value={status}
          onChange={setStatus}
        />
        <Loaded load={load}>
          {projects.length === 0 && (
            <EmptyState
              icon="wallet-outline"
              message="Each project's fee shows here, against the hours spent on it."
            >
              <Button label="Go to Projects" onPress={() => go.toSection('projects')} />
            </EmptyState>
          )}
          {projects.length > 0 && ids.length === 0 && (
            <EmptyState icon="wallet-outline" message="No project has this status." />
          )}
          {pages.slice(0, shownPages).map((projectIds, page) => (
            <FeeRows key={page} projectIds={projectIds} />
          ))}
          {pages.length > shownPages && (
            <Button
              look="text"
              label="Show more projects"
              onPress={() => setShownPages(shownPages + 1)}
            />
          )}
        </Loaded>
      </View>
    </ScreenBody>
  );
}
