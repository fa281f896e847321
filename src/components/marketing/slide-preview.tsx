import { View } from 'react-native';

import { SceneView } from '@/components/marketing/scene-view';
import { Text } from '@/components/ui/text';
import { usePicture } from '@/hooks/marketing/use-picture';
import { useStudio } from '@/hooks/use-studio';
import { joinFacts } from '@domain/rules/words';
import type { PieceFields, Slide } from '@domain/schemas/marketing';
import { layOutSlide } from '@domain/slides/lay-out-slide';

type SlidePreviewProps = { piece: Pick<PieceFields, 'format' | 'title'>; slide: Slide };

export function SlidePreview({ piece, slide }: SlidePreviewProps) {
  const { studio } = useStudio();
  const { picture, isGone } = usePicture(slide.assetId);

  return (
    <View>
      <SceneView
        scene={layOutSlide({ ...piece, ...slide, picture }, studio)}
        label={joinFacts('Preview', slide.headline)}
      />
      {isGone && (
        <View className="absolute inset-x-2 top-2 rounded-xl bg-card p-2">
          <Text variant="caption" tone="red" className="text-center">
            This picture was deleted
          </Text>
        </View>
      )}
    </View>
  );
}
