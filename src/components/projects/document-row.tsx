import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { isPreviewable } from '@/utils/is-previewable';
import { dayIn, formatNearDay } from '@domain/rules/dates';
import { firstName, formatBytes, joinFacts } from '@domain/rules/words';
import type { ProjectDocument } from '@domain/schemas/projects';

type DocumentRowProps = { document: ProjectDocument; hidesProject?: boolean };

export function DocumentRow({ document, hidesProject }: DocumentRowProps) {
  const { studio, today } = useStudio();
  const owner = useRecord('members', document.ownerId);
  const project = useRecord('projects', hidesProject ? null : document.projectId);
  const go = useGo();

  return (
    <RowCard
      icon={isPreviewable(document.file.mime) ? 'image-outline' : 'document-text-outline'}
      accent="sky"
      eyebrow={project?.name}
      title={document.name}
      caption={joinFacts(
        formatBytes(document.file.sizeBytes),
        formatNearDay(dayIn(studio.timeZone, document.createdAt), today),
        owner && firstName(owner.name),
      )}
      onPress={() => go.toRecord('documents', document.id)}
    />
  );
}
