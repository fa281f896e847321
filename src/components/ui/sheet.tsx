import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { GUTTER_PX } from '@/constants/layout';

const TALL_SNAP_POINTS = ['90%'];

function Backing() {
  return (
    <View className="pointer-events-none absolute inset-0 rounded-t-[28px] border border-hairline bg-card" />
  );
}

function Grip() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-edge" />;
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /** A fixed height, for content that changes as the user types. */
  isTall?: boolean;
  children: ReactNode;
};

/** Open while it is mounted. */
export function Sheet({ title, onClose, isTall, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1 items-center bg-page/70">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View style={styles.column}>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel=""
              enablePanDownToClose
              enableContentPanningGesture={false}
              enableDynamicSizing={!isTall}
              snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
              topInset={insets.top + GUTTER_PX}
              backgroundComponent={Backing}
              handleComponent={Grip}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + GUTTER_PX }}>
                  <View className="-mr-2 flex-row items-center">
                    <Text role="heading" variant="headline" className="flex-1">
                      {title}
                    </Text>
                    <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

// On web, `box-none` works only from a style sheet.
const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
});
