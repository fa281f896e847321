import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { AssetThumbnail } from '@/components/visuals/asset-thumbnail';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { ASSET_TYPES } from '@domain/rules/assets';
import { joinFacts, sentenceCase } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type AssetTileProps = { asset: Asset; namesProject?: boolean };

export function AssetTile({ asset, namesProject }: AssetTileProps) {
  const go = useGo();
  const project = useRecord('projects', namesProject ? asset.projectId : null);

  return (
    <Pressable
      role="button"
      onPress={() => go.toRecord('assets', asset.id)}
      className="rounded-xl active:opacity-70"
    >
      <AssetThumbnail asset={asset} />
      <View className="px-1 py-2">
        <Text variant="label" numberOfLines={1}>
          {asset.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinFacts(sentenceCase(ASSET_TYPES[asset.kind].noun), project?.name)}
        </Text>
      </View>
    </Pressable>
  );
}
