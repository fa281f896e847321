import { createURL } from 'expo-linking';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ShortcutRow } from '@/components/ui/shortcut-row';
import { ASSET_ICONS } from '@/constants/visuals';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { copyText } from '@/services/feedback/copy-text';
import { shareStoredFile } from '@/services/media/share-stored-file';
import { recordPath } from '@domain/contracts/paths';
import { ASSET_TYPES } from '@domain/rules/assets';
import type { Asset } from '@domain/schemas/visuals';

const NEXT_STEPS = [
  { kind: 'render', label: 'Restyle' },
  { kind: 'video', label: 'Make video' },
  { kind: 'world3d', label: 'Make 3D' },
] as const;

type AssetActionsProps = { asset: Asset };

/** What can be done with a finished asset. */
export function AssetActions({ asset }: AssetActionsProps) {
  const { studio } = useStudio();
  const go = useGo();
  const formRoute = `studio/new?from=${asset.id}`;

  const { mime, extension } = ASSET_TYPES[asset.kind];
  const saving = useTask(() =>
    shareStoredFile({ name: `${asset.title}.${extension}`, mime, path: asset.resultPath ?? '' }),
  );
  const copyLink = () =>
    copyText(
      createURL(recordPath(studio.id, 'assets', asset.id)),
      'Link copied. It opens for members of this studio.',
    );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Button
          icon={Platform.OS === 'web' ? 'download-outline' : 'share-outline'}
          label={Platform.OS === 'web' ? 'Download' : 'Save or share'}
          onPress={saving.run}
          isBusy={saving.isBusy}
          className="flex-1"
        />
        <IconButton icon="link-outline" label="Copy link" onPress={copyLink} />
      </View>
      {asset.kind !== 'photo' && (
        <Button
          look="outline"
          icon="shuffle-outline"
          label="Make a variation"
          onPress={() => go.to(formRoute)}
        />
      )}
      <ShortcutRow
        shortcuts={NEXT_STEPS.filter(({ kind }) => kind !== asset.kind).map(({ kind, label }) => ({
          label,
          icon: ASSET_ICONS[kind],
          open: () => go.to(`${formRoute}&kind=${kind}`),
        }))}
      />
    </View>
  );
}
