import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { DialogHost } from '@/components/layout/dialog-host';
import { ToastHost } from '@/components/layout/toast-host';
import { COLORS } from '@/constants/theme';
import { useIncomingPush } from '@/hooks/notifications/use-incoming-push';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, primary: COLORS.lavender },
};

export function AppRoot() {
  useIncomingPush();

  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
      <DialogHost />
      <ToastHost />
    </ThemeProvider>
  );
}
