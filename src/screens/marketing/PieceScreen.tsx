import { setStringAsync } from 'expo-clipboard';

import { Screen } from '@/components/layout/screen';
import { PieceFiles } from '@/components/marketing/piece-files';
import { PieceNextStep } from '@/components/marketing/piece-next-step';
import { PieceViewer } from '@/components/marketing/piece-viewer';
import { Ownership } from '@/components/records/ownership';
import { LiveRecordGate } from '@/components/records/record-gate';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { PIECE_STATUS_LOOKS } from '@/constants/marketing';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { Refusal } from '@domain/contracts/errors';
import { describeFormat, nextStep, pieceStatus } from '@domain/rules/marketing';
import type { Piece } from '@domain/schemas/marketing';

type PieceDetailProps = { piece: Piece };

function PieceDetail({ piece }: PieceDetailProps) {
  const go = useGo();
  const step = nextStep(piece, useStudio().me);
  const project = useRecord('projects', piece.projectId);
  const approver = useRecord('members', piece.approvedBy)?.name ?? 'a studio owner';
  const status = pieceStatus(piece);
  const { label, accent } = PIECE_STATUS_LOOKS[status];
  const outlook = {
    draft: 'Its files are made when a studio owner approves it.',
    waiting: 'The studio owners have been asked to approve it.',
    approved: `By ${approver}. Post the files with the caption, then mark it as published.`,
    published: `Approved by ${approver}.`,
  }[status];

  const deleting = useDeleteRecord('marketingPieces', piece, {
    onDeleted: () => go.back('marketing'),
  });
  const copying = useTask(async () => {
    if (!(await setStringAsync(piece.caption)))
      throw new Refusal(
        'unavailable',
        'The caption could not be copied. Select it and copy it by hand.',
      );
    showToast('Caption copied');
  });

  return (
    <Screen
      eyebrow={describeFormat(piece)}
      title={piece.title}
      backTo="marketing"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => go.to(`marketing/${piece.id}/edit`)}
        />
      }
      footer={step && <PieceNextStep piece={piece} step={step} />}
    >
      <WaitingChanges recordId={piece.id} />
      <PieceViewer piece={piece} />
      <RowGroup>
        <GroupRow icon="flag-outline" tone={accent} title={label} caption={outlook} />
        {project && (
          <GroupRow
            icon="business-outline"
            label="Project"
            title={project.name}
            onPress={() => go.toRecord('projects', project.id)}
          />
        )}
      </RowGroup>
      {piece.state !== 'draft' && <PieceFiles files={piece.files} />}
      {piece.caption ? (
        <Section title="Caption" action={{ label: 'Copy caption', onPress: copying.run }}>
          <Card>
            <Text selectable>{piece.caption}</Text>
          </Card>
        </Section>
      ) : null}
      <Ownership collection="marketingPieces" record={piece} />
      <Button
        look="danger"
        label={`Delete ${piece.format}`}
        onPress={deleting.run}
        isBusy={deleting.isBusy}
      />
    </Screen>
  );
}

type PieceScreenProps = { id: string };

export function PieceScreen({ id }: PieceScreenProps) {
  return (
    <LiveRecordGate collection="marketingPieces" id={id}>
      {(piece) => <PieceDetail piece={piece} />}
    </LiveRecordGate>
  );
}
