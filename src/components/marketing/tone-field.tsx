import { type Control, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { FormChips } from '@/components/ui/form-fields';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { optionsOf } from '@/utils/options';
import { composeCaption, VOICES } from '@domain/rules/caption';
import { type StyleFields, TONES } from '@domain/schemas/style-profile';

type ToneFieldProps = { control: Control<StyleFields> };

export function ToneField({ control }: ToneFieldProps) {
  const tone = useWatch({ control, name: 'tone' });
  const sample = composeCaption(tone, {
    studioName: useStudio().studio.name,
    title: 'The Garden Room',
    format: 'post',
    headlines: [],
    stage: null,
    isFinished: true,
    showsVisualisations: false,
  });

  return (
    <Section title="Captions">
      <FormChips
        control={control}
        name="tone"
        label="Tone"
        hint={`${VOICES[tone].manner}.`}
        options={optionsOf(TONES)}
      />
      <Card>
        <Text variant="eyebrow">Sample</Text>
        <Text>{sample}</Text>
      </Card>
    </Section>
  );
}
