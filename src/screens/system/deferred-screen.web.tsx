import { type ComponentType, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Loaded } from '@/components/ui/loaded';
import { useIsOnline } from '@/hooks/use-is-online';

/** Lets the first screen paint before the others are fetched. */
const PRELOAD_DELAY_MS = 150;

type Screens = typeof import('@/screens/system/deferred-bundle');

const useBundle = create<{ screens?: Screens; error: string | null }>(() => ({ error: null }));

function loadBundle() {
  import('@/screens/system/deferred-bundle').then(
    (screens) => useBundle.setState({ screens, error: null }),
    (error: unknown) => {
      console.warn('Could not load the screens', error);
      useBundle.setState({ error: 'This screen could not be loaded. Check your connection.' });
    },
  );
}

/** Fetches every other screen as soon as one shows, so that all of them open offline. */
export function usePreloadedScreens(isShowing = true) {
  useEffect(() => {
    const timer = isShowing ? setTimeout(loadBundle, PRELOAD_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isShowing]);
}

/** A screen that the web app does not need in order to show sign-in or Home. */
export function deferredScreen<Name extends keyof Screens>(name: Name) {
  function DeferredScreen(props: object) {
    const Screen = useBundle((bundle) => bundle.screens?.[name]) as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <AwaitedScreen />;
  }
  return DeferredScreen as Screens[Name];
}

function AwaitedScreen() {
  const error = useBundle((bundle) => bundle.error);
  const isOnline = useIsOnline();
  useEffect(loadBundle, [isOnline]);

  return (
    <View className="flex-1 bg-page p-5">
      <Loaded load={{ isLoaded: false, error, retry: loadBundle }} />
    </View>
  );
}
