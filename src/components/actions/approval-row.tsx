import { ActionRow } from '@/components/actions/action-row';
import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import type { ApprovalRequest } from '@domain/queries/approvals';
import { formatMoment } from '@domain/rules/dates';
import { pieceLabel } from '@domain/rules/marketing';
import { joinFacts } from '@domain/rules/words';
import type { Piece } from '@domain/schemas/marketing';

type WaitingPieceRowProps = { piece: Piece };

function WaitingPieceRow({ piece }: WaitingPieceRowProps) {
  const { studio, today, isStudioOwner } = useStudio();
  const owner = useRecord('members', piece.ownerId);
  const go = useGo();

  return (
    <RowCard
      icon="megaphone-outline"
      accent={isStudioOwner ? 'gold' : 'soft'}
      eyebrow={isStudioOwner ? 'Needs approval' : 'With a studio owner'}
      title={pieceLabel(piece)}
      caption={joinFacts(owner?.name, formatMoment(studio.timeZone, piece.updatedAt, today))}
      onPress={() => go.toRecord('marketingPieces', piece.id)}
    />
  );
}

type ApprovalRowProps = { request: ApprovalRequest; nowMs: number; isSelected?: boolean };

export function ApprovalRow({ request, ...row }: ApprovalRowProps) {
  if ('format' in request) return <WaitingPieceRow piece={request} />;
  return <ActionRow action={request} {...row} />;
}
