import { PieceFiles } from '@/components/marketing/piece-files';
import { PieceNextStep } from '@/components/marketing/piece-next-step';
import { PieceViewer } from '@/components/marketing/piece-viewer';
import { SendBackNote } from '@/components/marketing/send-back-note';
import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { LiveRecordGate } from '@/components/records/record-gate';
import { RecordScreen } from '@/components/records/record-screen';
import { Card } from '@/components/ui/card';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { PIECE_STATUS_LOOKS } from '@/constants/marketing';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { copyText } from '@/services/feedback/copy-text';
import { describeFormat, nextStep, pieceStatus } from '@domain/rules/marketing';
import type { Piece } from '@domain/schemas/marketing';

type PieceDetailProps = { piece: Piece };

function PieceDetail({ piece }: PieceDetailProps) {
  const step = nextStep(piece, useStudio().me);
  const approver = useRecord('members', piece.approvedBy)?.name ?? 'a studio owner';
  const status = pieceStatus(piece);
  const { label, accent } = PIECE_STATUS_LOOKS[status];
  const outlook = {
    draft: 'Its files are made when a studio owner approves it.',
    waiting:
      step === 'approve'
        ? 'Approve it to make its files, or send it back with a note.'
        : 'The studio owners have been asked to approve it.',
    approved: `By ${approver}. Post the files with the caption, then mark it as published.`,
    published: `Approved by ${approver}.`,
  }[status];

  return (
    <RecordScreen
      collection="marketingPieces"
      record={piece}
      noun={piece.format}
      eyebrow={describeFormat(piece)}
      title={piece.title}
      backTo="marketing"
      footer={step && <PieceNextStep piece={piece} step={step} />}
    >
      {status === 'draft' && <SendBackNote pieceId={piece.id} />}
      <PieceViewer piece={piece} />
      <RowGroup>
        <GroupRow icon="flag-outline" tone={accent} title={label} caption={outlook} />
        {piece.projectId ? <ProjectLinkRow projectId={piece.projectId} /> : null}
      </RowGroup>
      {piece.state !== 'draft' && <PieceFiles title={piece.title} files={piece.files} />}
      {piece.caption ? (
        <Section
          title="Caption"
          action={{
            label: 'Copy caption',
            onPress: () => copyText(piece.caption, 'Caption copied'),
          }}
        >
          <Card>
            <Text selectable>{piece.caption}</Text>
          </Card>
        </Section>
      ) : null}
      <Ownership collection="marketingPieces" record={piece} />
    </RecordScreen>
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
