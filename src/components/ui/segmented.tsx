import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { classNames } from '@/utils/class-names';
import type { Option } from '@/utils/options';
import { pressOnSpace } from '@/utils/press-on-space';

type SegmentedProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-[25px] border border-hairline bg-card p-0.5"
    >
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          {...pressOnSpace(() => onChange(option.value))}
          className={classNames(
            'min-h-11 min-w-[33%] grow items-center justify-center rounded-full px-2 active:opacity-70',
            option.value === value && 'bg-lavender',
          )}
        >
          <Text variant="label" tone={option.value === value ? 'onBright' : 'soft'}>
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
