import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { GROUP_ROW_CLASSES, GroupRowText } from '@/components/ui/row-group';
import type { IconName } from '@/constants/icons';
import { classNames } from '@/utils/class-names';
import { pressOnSpace } from '@/utils/press-on-space';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

type ChoiceRowProps = {
  kind: 'switch' | 'radio' | 'checkbox';
  icon?: IconName;
  title: string;
  caption?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row of a `RowGroup` that is, as a whole, a switch, a radio button or a tick box. */
export function ChoiceRow({ kind, isOn, isDisabled, onChange, ...text }: ChoiceRowProps) {
  return (
    <Pressable
      role={kind}
      aria-checked={isOn}
      disabled={isDisabled}
      {...pressOnSpace(() => onChange(!isOn), isDisabled)}
      className={classNames(GROUP_ROW_CLASSES, 'active:bg-well', isDisabled && 'opacity-60')}
    >
      <GroupRowText {...text} />
      {kind === 'switch' ? (
        <View
          className={`h-7 w-12 justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-lavender' : 'items-start bg-edge'}`}
        >
          <View className={`size-6 rounded-full ${isOn ? 'bg-onBright' : 'bg-ink'}`} />
        </View>
      ) : (
        <Icon
          name={MARKS[kind][isOn ? 'on' : 'off']}
          tone={isOn ? 'lavender' : 'faint'}
          size={24}
        />
      )}
    </Pressable>
  );
}
