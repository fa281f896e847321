import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SlidePreview } from '@/components/marketing/slide-preview';
import { Card } from '@/components/ui/card';
import { FormChips, FormText } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { usePicture } from '@/hooks/marketing/use-picture';
import { optionsOf } from '@/utils/options';
import { type PieceFields, type Slide, SLIDE_LAYOUTS } from '@domain/schemas/marketing';
import type { PieceFormValues } from '@domain/schemas/piece-form';

type SlideCardProps = {
  control: Control<PieceFormValues, unknown, PieceFields>;
  slide: Slide;
  index: number;
  count: number;
  onMove: (to: number) => void;
  onChangePicture: () => void;
  onRemove: () => void;
};

export function SlideCard({
  control,
  slide,
  index,
  count,
  onMove,
  onChangePicture,
  onRemove,
}: SlideCardProps) {
  const [format, title] = useWatch({ control, name: ['format', 'title'] });
  const { beforePath } = usePicture(slide.assetId).picture;
  const layouts = SLIDE_LAYOUTS.filter((layout) => layout !== 'compare' || beforePath);
  const number = index + 1;

  return (
    <Card role="group" aria-label={`Slide ${number}`}>
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text variant="label" className="flex-1">
          Slide {number}
        </Text>
        {count > 1 && (
          <>
            <IconButton
              icon="arrow-up"
              label="Move earlier"
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move later"
              isDisabled={number === count}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <IconButton icon="image-outline" label="Change picture" onPress={onChangePicture} />
        <IconButton icon="trash-outline" label="Remove slide" tone="red" onPress={onRemove} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-4">
        <View className={format === 'reel' ? 'w-40' : 'w-52'}>
          <SlidePreview piece={{ format, title }} slide={slide} />
        </View>
        <View className="min-w-56 flex-1 gap-4">
          <FormText
            control={control}
            name={`slides.${index}.headline`}
            label="Headline"
            placeholder="Optional"
          />
          <FormChips
            control={control}
            name={`slides.${index}.layout`}
            label="Layout"
            options={optionsOf(layouts)}
          />
        </View>
      </View>
    </Card>
  );
}
