import isEqual from 'fast-deep-equal';
import { type Control, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { FormText } from '@/components/ui/form-fields';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { pressOnSpace } from '@/utils/press-on-space';
import { type Palette, PALETTES, type StyleFields } from '@domain/schemas/style-profile';

const COLOUR_FIELDS = [
  ['palette.0', 'Dark'],
  ['palette.1', 'Light'],
  ['palette.2', 'Accent'],
] as const;

type PaletteFieldProps = { control: Control<StyleFields>; onChoose: (palette: Palette) => void };

export function PaletteField({ control, onChoose }: PaletteFieldProps) {
  const current = useWatch({ control, name: 'palette' });

  return (
    <Section title="Palette">
      <View role="radiogroup" aria-label="Ready-made palettes" className="flex-row flex-wrap gap-2">
        {Object.entries(PALETTES).map(([name, palette]) => {
          const isOn = isEqual(palette, current);
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={isOn}
              {...pressOnSpace(() => onChoose([...palette]))}
              className={`grow basis-[30%] gap-1 rounded-xl border p-2 active:opacity-70 ${isOn ? 'border-lavender/35 bg-lavender/15' : 'border-hairline bg-card'}`}
            >
              <View className="h-7 flex-row overflow-hidden rounded-md border border-hairline">
                {palette.map((colour) => (
                  <View key={colour} className="flex-1" style={{ backgroundColor: colour }} />
                ))}
              </View>
              <Text variant="caption" tone={isOn ? 'lavender' : 'soft'}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {COLOUR_FIELDS.map(([name, label]) => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={label}
            autoCapitalize="characters"
            autoCorrect={false}
            className="min-w-[110px] flex-1"
          />
        ))}
      </View>
    </Section>
  );
}
