import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { PictureLabel } from '@/components/visuals/picture-label';
import { UnfinishedPicture } from '@/components/visuals/unfinished-picture';
import { ASSET_ICONS } from '@/constants/visuals';
import type { Asset } from '@domain/schemas/visuals';

type AssetThumbnailProps = { asset: Asset };

export function AssetThumbnail({ asset }: AssetThumbnailProps) {
  const { kind, thumbnailPath, isPreview } = asset;

  return (
    <View className="aspect-[4/3] overflow-hidden rounded-xl">
      {thumbnailPath ? (
        <StoredImage path={thumbnailPath} alt="" className="flex-1" />
      ) : (
        <UnfinishedPicture asset={asset} />
      )}
      {(kind === 'video' || kind === 'world3d') && (
        <View className="absolute right-1.5 top-1.5 size-8 items-center justify-center rounded-full bg-page/70">
          <Icon name={kind === 'video' ? 'play' : ASSET_ICONS[kind]} tone="ink" size={16} />
        </View>
      )}
      {isPreview && thumbnailPath ? (
        <PictureLabel label="Local preview" className="bottom-1.5 left-1.5" />
      ) : null}
    </View>
  );
}
