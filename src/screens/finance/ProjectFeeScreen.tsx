import { View } from 'react-native';

import { FeeGaps } from '@/components/finance/fee-gaps';
import { FeeSummary } from '@/components/finance/fee-summary';
import { InvoiceSection } from '@/components/finance/invoice-section';
import { PhaseFeeCard } from '@/components/finance/phase-fee-card';
import { SumRows } from '@/components/finance/sum-rows';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { useFeeReports } from '@/hooks/finance/use-fee-reports';
import { useGo } from '@/hooks/use-go';
import { formatDuration } from '@domain/rules/duration';
import { joinFacts } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

type ProjectFeeScreenProps = { project: Project };

export function ProjectFeeScreen({ project: { id, name } }: ProjectFeeScreenProps) {
  const {
    reports: [report],
    load,
  } = useFeeReports([id]);
  const go = useGo();

  return (
    <Screen
      eyebrow="Fee"
      title={name}
      backTo="management"
      actions={
        <>
          <IconButton
            icon="business-outline"
            label="Open project"
            onPress={() => go.toRecord('projects', id)}
          />
          <IconButton
            icon="create-outline"
            label="Edit fee"
            onPress={() => go.to(`management/fees/${id}/edit`)}
          />
        </>
      }
    >
      <Loaded load={load} />
      {report && (
        <>
          <FeeSummary report={report} />
          <FeeGaps report={report} />
          {report.phases.length > 0 && (
            <Section title="By phase" accent="gold">
              <View className="flex-row flex-wrap gap-2">
                {report.phases.map((phase) => (
                  <PhaseFeeCard
                    key={phase.id}
                    projectId={id}
                    phase={phase}
                    currency={report.fee.currency}
                  />
                ))}
              </View>
            </Section>
          )}
          {(report.outside.minutes > 0 || report.outside.billed !== 0) && (
            <Section title="Outside any phase" accent="gold">
              <Card>
                <SumRows
                  currency={report.fee.currency}
                  rows={[
                    { label: 'Billed', minor: report.outside.billed },
                    {
                      label: joinFacts('Hours spent', formatDuration(report.outside.minutes)),
                      minor: report.outside.spent,
                    },
                  ]}
                />
              </Card>
            </Section>
          )}
          <Button
            look="outline"
            label="Bill hours or something else"
            onPress={() => go.to(`management/invoices/new?projectId=${id}`)}
          />
        </>
      )}
      <InvoiceSection title="Invoices" field="projectId" id={id} />
    </Screen>
  );
}
