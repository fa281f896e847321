import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { COLORS } from '@/constants/theme';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
};

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={COLORS.faint}
        selectionColor={COLORS.lavender}
        className="min-h-12 rounded-2xl border border-hairline bg-well px-11 text-[16px] text-ink outline-none focus:border-lavender"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search-outline" size={18} />
      </View>
      {value !== '' && (
        <View className="absolute right-0.5">
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="soft"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
