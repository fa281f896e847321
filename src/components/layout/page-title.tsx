import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

type PageTitleProps = { title: string };

/** Names the browser's tab and history entry. Unlike the router's `Head`, it also works outside a route. */
export function PageTitle({ title }: PageTitleProps) {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const earlier = document.title;
    document.title = `${title} · Lintel`;
    return () => {
      document.title = earlier;
    };
  }, [title]);
  return null;
}

/** For a screen that stays mounted under others. */
export function ScreenTitle({ title }: PageTitleProps) {
  return useIsFocused() ? <PageTitle title={title} /> : null;
}
