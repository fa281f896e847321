import { useState } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { NO_PROJECT } from '@/constants/projects';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { mayManageAsset } from '@domain/rules/assets';
import { formatMoment } from '@domain/rules/dates';
import { countOf, joinFacts, sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type AssetFactsProps = { asset: Asset };

export function AssetFacts({ asset }: AssetFactsProps) {
  const { studio, me, today } = useStudio();
  const go = useGo();
  const [isMoving, setIsMoving] = useState(false);
  const project = useRecord('projects', asset.projectId);
  const projects = useProjectOptions(asset.projectId);
  const maker = useRecord('members', asset.createdBy);
  const moving = useTask((projectId: string | null) =>
    call('moveAsset', { assetId: asset.id, projectId }),
  );
  const move = { label: 'Change project', onPress: () => setIsMoving(true) };
  const isCharged = asset.creditCost > 0 && asset.state !== 'failed';

  return (
    <Section title="Details" action={mayManageAsset(asset, me) ? move : undefined}>
      <RowGroup>
        <GroupRow
          label="Project"
          title={project?.name ?? NO_PROJECT.label}
          onPress={project ? () => go.toRecord('projects', project.id) : undefined}
        />
        {asset.stylePreset && <GroupRow label="Style" title={sentenceCase(asset.stylePreset)} />}
        {asset.prompt ? <GroupRow label="Prompt" title={asset.prompt} /> : null}
        <GroupRow
          label={asset.kind === 'photo' ? 'Added by' : 'Made by'}
          title={maker?.name ?? 'A former member'}
          caption={joinFacts(
            formatMoment(studio.timeZone, asset.createdAt, today),
            isCharged && countOf(asset.creditCost, 'credit'),
          )}
        />
      </RowGroup>
      {isMoving && (
        <OptionSheet
          title="Project"
          options={[NO_PROJECT, ...projects]}
          value={asset.projectId}
          onChange={moving.run}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Section>
  );
}
