import { Button } from '@/components/ui/button';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { requireOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { ASSET_TYPES, isUnderWay, mayManageAsset } from '@domain/rules/assets';
import { sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type DeleteAssetButtonProps = { asset: Asset };

export function DeleteAssetButton({ asset }: DeleteAssetButtonProps) {
  const { me } = useStudio();
  const go = useGo();
  const { noun } = ASSET_TYPES[asset.kind];

  const deleting = useTask(async () => {
    requireOnline();
    const isConfirmed = await askToConfirm({
      title: `Delete ${asset.title}?`,
      message: 'This cannot be undone. A marketing draft that uses it will need another picture.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await call('deleteAsset', { assetId: asset.id });
    showToast(`${sentenceCase(noun)} deleted`);
    go.back('studio');
  });

  if (isUnderWay(asset) || !mayManageAsset(asset, me)) return null;
  return (
    <Button
      look="danger"
      label={`Delete ${noun}`}
      onPress={deleting.run}
      isBusy={deleting.isBusy}
    />
  );
}
