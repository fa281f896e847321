import { RowCard } from '@/components/ui/row-card';
import { useNoteDraft } from '@/hooks/projects/use-note-draft';
import { countOf, joinFacts } from '@domain/rules/words';

type NoteDraftRowProps = { projectId: string; onPress: () => void };

/** Reminds its writer of a site note that nobody else can see yet. */
export function NoteDraftRow({ projectId, onPress }: NoteDraftRowProps) {
  const { fields, waitingPhotos } = useNoteDraft(projectId);
  const text = fields?.text.trim();
  const photoCount = waitingPhotos.length + (fields?.photos.length ?? 0);
  if (!text && photoCount === 0) return null;

  return (
    <RowCard
      icon="create-outline"
      accent="gold"
      eyebrow="Draft site note"
      title={text || 'No text yet'}
      caption={joinFacts('Only on this device', photoCount > 0 && countOf(photoCount, 'photo'))}
      onPress={onPress}
    />
  );
}
