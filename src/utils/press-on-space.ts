/** Props for a switch, radio, tab or tick box. On web, a Pressable takes Space only as a button. */
export function pressOnSpace(onPress: () => void, isDisabled = false) {
  return {
    onPress,
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || isDisabled) return;
      event.preventDefault();
      onPress();
    },
  };
}
