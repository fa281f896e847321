import { Notice } from '@/components/ui/notice';
import { useLatestNotification } from '@/hooks/notifications/use-notifications';
import { useStudio } from '@/hooks/use-studio';
import { recordPath } from '@domain/contracts/paths';

type SendBackNoteProps = { pieceId: string };

/** What the approver asked for, which only its notification holds. */
export function SendBackNote({ pieceId }: SendBackNoteProps) {
  const path = recordPath(useStudio().studio.id, 'marketingPieces', pieceId);
  const latest = useLatestNotification(path);
  if (latest?.type !== 'changed') return null;

  return (
    <Notice accent="gold" icon="arrow-undo-outline" title={latest.title} message={latest.body} />
  );
}
