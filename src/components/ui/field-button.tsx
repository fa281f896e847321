import { Pressable } from 'react-native';

import { fieldBoxClasses } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

type FieldButtonProps = {
  label: string;
  error?: string;
  icon: IconName;
  text?: string | null;
  placeholder: string;
  onPress: () => void;
};

/** Looks like a field and opens a picker. */
export function FieldButton({ label, error, icon, text, placeholder, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      className={`${fieldBoxClasses(error)} flex-row items-center gap-2 active:opacity-70`}
    >
      <Text tone={text ? 'ink' : 'faint'} className="min-w-0 flex-1">
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Pressable>
  );
}
