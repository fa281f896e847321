import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { AssetTile } from '@/components/visuals/asset-tile';
import { NewAssetSheet } from '@/components/visuals/new-asset-sheet';
import { PhotoUploads } from '@/components/visuals/photo-uploads';
import { ProjectFilter } from '@/components/visuals/project-filter';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useViewState } from '@/hooks/use-view-state';
import { useAddPhotos } from '@/hooks/visuals/use-add-photos';
import { useAssets } from '@/hooks/visuals/use-assets';
import { ASSET_TYPES } from '@domain/rules/assets';
import { countOf, plural, sentenceCase } from '@domain/rules/words';
import { ASSET_KINDS, type AssetKind } from '@domain/schemas/visuals';

const THREE_COLUMNS_FROM_PX = 600;
const FOUR_COLUMNS_FROM_PX = 1280;
const KIND_OPTIONS = [
  { value: null, label: 'All' },
  ...ASSET_KINDS.map((value) => ({ value, label: sentenceCase(plural(ASSET_TYPES[value].noun)) })),
];

function columnsAt(width: number) {
  if (width >= FOUR_COLUMNS_FROM_PX) return 4;
  return width >= THREE_COLUMNS_FROM_PX ? 3 : 2;
}

export function GalleryScreen() {
  const { studio } = useStudio();
  const go = useGo();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const [isChoosing, setIsChoosing] = useState(false);
  const [kind, setKind] = useViewState<AssetKind | null>('gallery/kind', null);
  const [chosenProjectId, setProjectId] = useViewState<string | null>('gallery/project', null);
  // A filter on a project that has since been deleted would hide everything.
  const projectId = useRecord('projects', chosenProjectId)?.id ?? null;
  const { records, load, loadMore } = useAssets({ kind, projectId });
  const photos = useAddPhotos(projectId);
  const choose = () => setIsChoosing(true);

  return (
    <Screen
      title="Studio"
      scrolls={false}
      actions={
        <>
          <Button
            look="text"
            icon="megaphone-outline"
            label="Marketing"
            onPress={() => go.to('marketing')}
          />
          <IconButton isSolid icon="add" label="New" onPress={choose} />
        </>
      }
    >
      <View className={`px-5 ${isWide ? 'flex-row flex-wrap items-center gap-x-5 pb-2' : ''}`}>
        <Chips
          scrolls={!isWide}
          label="Kind"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <View className="grow flex-row items-center justify-between gap-3">
          <ProjectFilter value={projectId} onChange={setProjectId} />
          <Text variant="caption">{countOf(studio.creditBalance, 'credit')}</Text>
        </View>
      </View>
      <RecordList
        records={records}
        load={load}
        columns={columnsAt(width)}
        onEndReached={loadMore}
        header={photos.uploads.length > 0 ? <PhotoUploads photos={photos} /> : undefined}
        renderRow={(asset) => <AssetTile namesProject asset={asset} />}
        empty={
          <EmptyState
            icon="images-outline"
            message={
              kind || projectId
                ? 'Nothing in the gallery matches that filter.'
                : 'Nothing here yet. Photograph a room and turn it into a render.'
            }
          >
            <Button icon="add" label="Create a visual" onPress={choose} />
          </EmptyState>
        }
      />
      {isChoosing && (
        <NewAssetSheet
          projectId={projectId}
          onPhotos={photos.add}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
