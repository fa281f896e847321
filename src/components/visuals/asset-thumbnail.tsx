import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { ASSET_ICONS } from '@/constants/visuals';
import { sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type AssetThumbnailProps = { asset: Asset };

/** The result or, until there is one, the job's state over its source. */
export function AssetThumbnail({ asset }: AssetThumbnailProps) {
  const { kind, state } = asset;
  const path = asset.thumbnailPath ?? asset.sourcePath;

  return (
    <View className="aspect-[4/3] overflow-hidden rounded-xl bg-well">
      {path ? <StoredImage path={path} alt="" className="flex-1" /> : null}
      {state !== 'done' && (
        <View className="absolute inset-0 items-center justify-center gap-1.5 rounded-xl border border-hairline bg-page/75">
          {state === 'running' && <ActivityIndicator aria-hidden color={COLORS.lavender} />}
          {state === 'queued' && <Icon name="hourglass-outline" tone="gold" />}
          {state === 'failed' && <Icon name="alert-circle-outline" tone="red" />}
          <Text variant="label">{sentenceCase(state)}</Text>
        </View>
      )}
      {state === 'done' && (kind === 'video' || kind === 'world3d') && (
        <View className="absolute right-2 top-2 size-8 items-center justify-center rounded-full bg-page/70">
          <Icon name={kind === 'video' ? 'play' : ASSET_ICONS[kind]} tone="ink" size={16} />
        </View>
      )}
      {asset.isPreview && (
        <View className="absolute bottom-1.5 left-1.5 rounded-lg bg-page/70 px-1.5 py-0.5">
          <Text variant="tiny">Local preview</Text>
        </View>
      )}
    </View>
  );
}
