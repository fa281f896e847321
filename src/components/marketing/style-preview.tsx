import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SceneView } from '@/components/marketing/scene-view';
import { useStudio } from '@/hooks/use-studio';
import { useAssets } from '@/hooks/visuals/use-assets';
import { pictureOf } from '@domain/rules/marketing';
import { type StyleFields, styleFields } from '@domain/schemas/style-profile';
import { layOutSlide } from '@domain/slides/lay-out-slide';

/** One for each colour of the palette. */
const SAMPLES = [
  { layout: 'band', headline: 'Room for the light' },
  { layout: 'gallery', headline: 'Oak, lime and linen' },
  { layout: 'arch', headline: 'A quiet place to stay' },
] as const;

type StylePreviewProps = { control: Control<StyleFields> };

export function StylePreview({ control }: StylePreviewProps) {
  const { name, styleProfile: saved } = useStudio().studio;
  const [typed, typeface] = useWatch({ control, name: ['palette', 'typeface'] });
  const pictures = useAssets({ projectId: null }).records.filter((asset) => asset.stillPath);
  const palette = styleFields.shape.palette.safeParse(typed).data ?? saved.palette;

  return (
    <View className="flex-row gap-2">
      {SAMPLES.map((sample, index) => (
        <View key={sample.layout} className="flex-1">
          <SceneView
            label={`Sample post, ${sample.layout} layout`}
            scene={layOutSlide(
              {
                ...sample,
                format: 'post',
                title: 'Project',
                picture: pictureOf(pictures[index] ?? pictures[0]),
              },
              { name, styleProfile: { ...saved, palette, typeface } },
            )}
          />
        </View>
      ))}
    </View>
  );
}
