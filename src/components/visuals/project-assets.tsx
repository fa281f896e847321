import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { AssetTile } from '@/components/visuals/asset-tile';
import { NewAssetSheet } from '@/components/visuals/new-asset-sheet';
import { PhotoUploads } from '@/components/visuals/photo-uploads';
import { useAddPhotos } from '@/hooks/visuals/use-add-photos';
import { useAssets } from '@/hooks/visuals/use-assets';

/** Fills rows of two and of three. */
const PAGE_SIZE = 6;

type ProjectAssetsProps = { projectId: string };

export function ProjectAssets({ projectId }: ProjectAssetsProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { records, load, hasMore, loadMore } = useAssets({ projectId }, PAGE_SIZE);
  const photos = useAddPhotos(projectId);

  return (
    <Section title="Visuals" action={{ label: 'New visual', onPress: () => setIsChoosing(true) }}>
      <PhotoUploads photos={photos} />
      <Loaded load={load} skeletonRows={1}>
        {records.length === 0 ? (
          <EmptyLine icon="images-outline" message="No photos or renders of this project yet." />
        ) : (
          <View className="-m-1 flex-row flex-wrap">
            {records.map((asset) => (
              <View key={asset.id} className="w-1/2 p-1 sm:w-1/3">
                <AssetTile asset={asset} />
              </View>
            ))}
          </View>
        )}
        {hasMore && <Button look="text" label="Show older visuals" onPress={loadMore} />}
      </Loaded>
      {isChoosing && (
        <NewAssetSheet
          projectId={projectId}
          onPhotos={photos.add}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
