import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER_PX } from '@/constants/layout';
import { COLORS } from '@/constants/theme';
import type { Option } from '@/utils/options';
import { pressOnSpace } from '@/utils/press-on-space';

/** Shows that a line of chips runs on past the edge. */
const EDGE_FADE = {
  colors: [`${COLORS.page}00`, COLORS.page],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
  style: {
    position: 'absolute',
    right: 0,
    width: GUTTER_PX,
    height: '100%',
    pointerEvents: 'none',
  },
} as const;

type ChipProps = {
  label: string;
  kind?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  onPress: () => void;
};

export function Chip({ label, kind = 'button', isOn, onPress }: ChipProps) {
  return (
    <Pressable
      role={kind}
      aria-checked={isOn}
      {...(kind === 'button' ? { onPress: () => onPress() } : pressOnSpace(() => onPress()))}
      className={`min-h-11 max-w-full justify-center rounded-xl border px-3.5 py-1 active:opacity-70 ${isOn ? 'border-lavender/35 bg-lavender/15' : 'border-hairline bg-card'}`}
    >
      <Text variant="label" tone={isOn ? 'lavender' : 'soft'}>
        {label}
      </Text>
    </Pressable>
  );
}

type ChipsProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls into the gutters, as for a list's filter. Otherwise the chips wrap. */
  scrolls?: boolean;
};

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange, scrolls }: ChipsProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scrolls ? 'px-5' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          kind="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {group}
      </ScrollView>
      <LinearGradient {...EDGE_FADE} />
    </View>
  );
}
