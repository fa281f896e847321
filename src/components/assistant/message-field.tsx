import type { Ref } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';

import { COLORS } from '@/constants/theme';

type MessageFieldProps = {
  ref: Ref<TextInput>;
  value: string;
  placeholder: string;
  isDisabled: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** Grows with its text. In a browser Enter sends, and Shift with Enter starts a line. */
export function MessageField({ isDisabled, onSubmit, ...props }: MessageFieldProps) {
  function submitOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      multiline
      aria-label="Message"
      aria-disabled={isDisabled}
      readOnly={isDisabled}
      placeholderTextColor={COLORS.faint}
      selectionColor={COLORS.lavender}
      className="max-h-40 min-h-11 px-4 pb-1 pt-3.5 text-[16px] leading-[22px] text-ink outline-none web:[field-sizing:content]"
      {...(Platform.OS === 'web' && { rows: 1, onKeyPress: submitOnEnter })}
      {...props}
    />
  );
}
