import { Image } from 'expo-image';
import { type Control, useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { STYLE_SWATCHES } from '@/constants/style-swatches';
import { pressOnSpace } from '@/utils/press-on-space';
import { sentenceCase } from '@domain/rules/words';
import { type JobRequest, STYLE_PRESET_NAMES, type StylePreset } from '@domain/schemas/visuals';

type SwatchProps = { preset: StylePreset | null; isOn: boolean; onPress: () => void };

function Swatch({ preset, isOn, onPress }: SwatchProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isOn}
      {...pressOnSpace(onPress)}
      className="w-1/3 gap-0.5 p-0.5 pb-1.5 active:opacity-70 sm:w-1/5"
    >
      <View
        className={`rounded-2xl border-2 p-0.5 ${isOn ? 'border-lavender' : 'border-transparent'}`}
      >
        <View className="aspect-[3/2] items-center justify-center overflow-hidden rounded-xl bg-well">
          {preset ? (
            <Image
              source={STYLE_SWATCHES[preset]}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="image-outline" />
          )}
        </View>
      </View>
      <Text variant="tiny" tone={isOn ? 'lavender' : 'soft'} className="text-center">
        {preset ? sentenceCase(preset) : 'As it is'}
      </Text>
    </Pressable>
  );
}

type StyleFieldProps = { control: Control<JobRequest>; mayKeepLook: boolean };

export function StyleField({ control, mayKeepLook }: StyleFieldProps) {
  const { field, fieldState } = useController({ control, name: 'stylePreset' });
  const presets = mayKeepLook ? [null, ...STYLE_PRESET_NAMES] : STYLE_PRESET_NAMES;

  return (
    <Field label="Style" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Style" className="-mx-1.5 flex-row flex-wrap">
        {presets.map((preset) => (
          <Swatch
            key={preset}
            preset={preset}
            isOn={preset === field.value}
            onPress={() => field.onChange(preset)}
          />
        ))}
      </View>
    </Field>
  );
}
