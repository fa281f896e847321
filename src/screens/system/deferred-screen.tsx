import * as screens from '@/screens/system/deferred-bundle';

// An installed app already holds every screen. Only the web twin has anything to fetch.

export function usePreloadedScreens(_isShowing?: boolean) {}

export function deferredScreen<Name extends keyof typeof screens>(name: Name) {
  return screens[name];
}
