import { useState } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { SlideCard } from '@/components/marketing/slide-card';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { AssetPicker } from '@/components/visuals/asset-picker';
import { REEL_SLIDE_SEC, SLIDE_COUNTS } from '@domain/limits/marketing';
import { slideCountProblem } from '@domain/rules/marketing';
import type { PieceFields } from '@domain/schemas/marketing';
import type { PieceFormValues } from '@domain/schemas/piece-form';
import type { Asset } from '@domain/schemas/visuals';

const HINTS = {
  post: 'One picture, 4:5.',
  carousel: `${SLIDE_COUNTS.carousel.min}–${SLIDE_COUNTS.carousel.max} slides to swipe through, 4:5.`,
  reel: `A 9:16 video that pans across each slide for ${REEL_SLIDE_SEC} seconds.`,
};

type SlidesEditorProps = {
  control: Control<PieceFormValues, unknown, PieceFields>;
  onFirstPicture: (asset: Asset) => void;
};

export function SlidesEditor({ control, onFirstPicture }: SlidesEditorProps) {
  const { fields, append, move, remove, update } = useFieldArray({ control, name: 'slides' });
  const [format, slides] = useWatch({ control, name: ['format', 'slides'] });
  const { isSubmitted } = useFormState({ control });
  const problem = slideCountProblem(format, slides.length) ?? undefined;
  // The slide that the picker is open for. One past the last adds slides.
  const [pickingFor, setPickingFor] = useState<number | null>(null);
  const room = SLIDE_COUNTS[format].max - slides.length;

  function pick(index: number, assets: Asset[]) {
    const [[first], replaced] = [assets, slides[index]];
    if (!first) return;
    if (replaced) return update(index, { ...replaced, assetId: first.id });

    if (index === 0) onFirstPicture(first);
    append(
      assets.map(({ id }, place) => ({
        assetId: id,
        headline: '',
        layout: index + place === 0 || format === 'reel' ? 'cover' : 'gallery',
      })),
      { shouldFocus: false },
    );
  }

  return (
    <Field
      label="Slides"
      hint={HINTS[format]}
      error={isSubmitted && room > 0 ? problem : undefined}
    >
      {room < 0 && <Notice message={`${problem}. Remove ${-room}, or choose another format.`} />}
      {fields.map((field, index) => (
        <SlideCard
          key={field.id}
          control={control}
          slide={slides[index] ?? field}
          index={index}
          count={fields.length}
          onMove={(to) => move(index, to)}
          onChangePicture={() => setPickingFor(index)}
          onRemove={() => remove(index)}
        />
      ))}
      {room > 0 && (
        <Button
          look="outline"
          icon="images-outline"
          label="Add from gallery"
          onPress={() => setPickingFor(slides.length)}
        />
      )}
      {pickingFor !== null && (
        <AssetPicker
          title="Choose from the gallery"
          maxCount={pickingFor < slides.length ? 1 : room}
          onPick={(assets) => pick(pickingFor, assets)}
          onClose={() => setPickingFor(null)}
        />
      )}
    </Field>
  );
}
