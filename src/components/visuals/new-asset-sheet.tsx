import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { RowCard } from '@/components/ui/row-card';
import { Sheet } from '@/components/ui/sheet';
import { PhotoButtons } from '@/components/visuals/photo-buttons';
import { ASSET_ICONS, JOB_TEXTS } from '@/constants/visuals';
import { useGo } from '@/hooks/use-go';
import { useCreationBlock } from '@/hooks/visuals/use-creation-block';
import type { LocalFile } from '@/services/media/media-store';
import { PHOTOS_PER_PICK } from '@domain/limits/visuals';
import { CREDIT_COSTS } from '@domain/rules/credits';
import { countOf } from '@domain/rules/words';
import { JOB_KINDS, type JobKind } from '@domain/schemas/visuals';

type NewAssetSheetProps = {
  projectId: string | null;
  onPhotos: (files: LocalFile[]) => void;
  onClose: () => void;
};

export function NewAssetSheet({ projectId, onPhotos, onClose }: NewAssetSheetProps) {
  const go = useGo();
  const block = useCreationBlock();

  function openForm(kind: JobKind) {
    onClose();
    go.to(`studio/new?kind=${kind}${projectId ? `&projectId=${projectId}` : ''}`);
  }

  function addPhotos(files: LocalFile[]) {
    onClose();
    onPhotos(files);
  }

  return (
    <Sheet title="New" onClose={onClose}>
      {block ? <Notice accent="gold" message={block} /> : null}
      {JOB_KINDS.map((kind) => (
        <RowCard
          key={kind}
          icon={ASSET_ICONS[kind]}
          eyebrow={countOf(CREDIT_COSTS[kind], 'credit')}
          title={JOB_TEXTS[kind].name}
          caption={JOB_TEXTS[kind].purpose}
          onPress={() => openForm(kind)}
        />
      ))}
      {!block && (
        <Field label="Or add your own photos, free" className="mt-1">
          <PhotoButtons maxCount={PHOTOS_PER_PICK} onPick={addPhotos} />
        </Field>
      )}
    </Sheet>
  );
}
