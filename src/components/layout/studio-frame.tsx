import { Stack } from 'expo-router';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/layout/offline-banner';
import { SideRail } from '@/components/layout/side-rail';
import { TabBar } from '@/components/layout/tab-bar';
import { SeenNotifications } from '@/components/notifications/seen-notifications';
import { FloatingMic } from '@/components/voice/floating-mic';
import { VoiceHost } from '@/components/voice/voice-host';
import { useIsWide } from '@/hooks/use-is-wide';

export function StudioFrame() {
  const isWide = useIsWide();
  const { top, left, right, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        className="flex-1 flex-row"
        style={{
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: isWide ? bottom : 0,
        }}
      >
        {isWide && <SideRail />}
        <View role="main" className="flex-1">
          <OfflineBanner />
          <SeenNotifications />
          <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
          <FloatingMic />
        </View>
      </View>
      {!isWide && <TabBar />}
      <VoiceHost />
    </KeyboardAvoidingView>
  );
}
