import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { AssetThumbnail } from '@/components/visuals/asset-thumbnail';
import { PhotoButtons } from '@/components/visuals/photo-buttons';
import { PhotoUploads } from '@/components/visuals/photo-uploads';
import { ProjectFilter } from '@/components/visuals/project-filter';
import { useAddPhotos } from '@/hooks/visuals/use-add-photos';
import { useAssets } from '@/hooks/visuals/use-assets';
import { useCreationBlock } from '@/hooks/visuals/use-creation-block';
import { pressOnSpace } from '@/utils/press-on-space';
import { PHOTOS_PER_PICK } from '@domain/limits/visuals';
import { countOf } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type AssetPickerProps = {
  title: string;
  /** With 1, a tap chooses at once. */
  maxCount: number;
  /** Gets finished assets, in the order tapped. */
  onPick: (assets: Asset[]) => void;
  onClose: () => void;
};

export function AssetPicker({ title, maxCount, onPick, onClose }: AssetPickerProps) {
  const [projectId, setProjectId] = useState<string | null>(null);
  const [chosen, setChosen] = useState<Asset[]>([]);
  const { records, load, hasMore, loadMore } = useAssets({ projectId });
  const photos = useAddPhotos(projectId);
  const block = useCreationBlock();
  const finished = records.filter((asset) => asset.state === 'done');

  function pick(assets: Asset[]) {
    onClose();
    onPick(assets);
  }

  function toggle(asset: Asset) {
    if (maxCount === 1) return pick([asset]);
    const others = chosen.filter(({ id }) => id !== asset.id);
    setChosen(others.length < chosen.length ? others : [...chosen, asset]);
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      {!block && (
        <Field label="Add your own photos to it">
          <PhotoButtons maxCount={PHOTOS_PER_PICK} onPick={photos.add} />
        </Field>
      )}
      <PhotoUploads photos={photos} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ProjectFilter value={projectId} onChange={setProjectId} />
        {maxCount > 1 && (
          <Button
            label={chosen.length > 0 ? `Add ${countOf(chosen.length, 'picture')}` : 'Add pictures'}
            isDisabled={chosen.length === 0}
            onPress={() => pick(chosen)}
          />
        )}
      </View>
      <Loaded load={load}>
        {finished.length === 0 && !hasMore && (
          <EmptyState
            icon="images-outline"
            message="No pictures yet. Add a photo here, or make a render in Studio."
          />
        )}
        <View className="-m-1 flex-row flex-wrap">
          {finished.map((asset) => {
            const place = chosen.findIndex(({ id }) => id === asset.id) + 1;
            const isDisabled = place === 0 && chosen.length >= maxCount;
            return (
              <Pressable
                key={asset.id}
                role={maxCount === 1 ? 'radio' : 'checkbox'}
                aria-label={asset.title}
                aria-checked={place > 0}
                disabled={isDisabled}
                {...pressOnSpace(() => toggle(asset), isDisabled)}
                className={`w-1/2 p-1 active:opacity-70 sm:w-1/3 ${isDisabled ? 'opacity-40' : ''}`}
              >
                <AssetThumbnail asset={asset} />
                {place > 0 && (
                  <View className="absolute inset-1 items-start rounded-xl border-2 border-lavender p-1.5">
                    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-lavender">
                      <Text variant="label" tone="onBright">
                        {place}
                      </Text>
                    </View>
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
        {hasMore && <Button look="outline" label="Show older" onPress={loadMore} />}
      </Loaded>
    </Sheet>
  );
}
