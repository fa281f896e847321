import { type Href, router, useNavigation } from 'expo-router';
import { createContext, use } from 'react';

import { useStudio } from '@/hooks/use-studio';
import type { CollectionName } from '@domain/collections';
import { recordRoute, studioPath } from '@domain/contracts/paths';

/** True inside a split view's list while a detail is open beside it. A ref, so that rows need not redraw. */
export const ReplacesDetailContext = createContext({ current: false });

/** Moves around the open studio. Routes are relative to it: "crm/leads/new". */
export function useGo() {
  const studioId = useStudio().studio.id;
  const replacesDetail = use(ReplacesDetailContext);
  const href = (route: string) => studioPath(studioId, route) as Href;

  // A slow save may end after the user has moved on, and must not then close the screen that they are on.
  const navigation = useNavigation();
  const leave = (move: () => void) => void (navigation.isFocused() && move());
  const replace = (route: string) => leave(() => router.replace(href(route)));
  const to = (route: string) =>
    replacesDetail.current ? replace(route) : router.push(href(route));

  return {
    to,
    replace,
    toRecord: (collection: CollectionName, id: string) => to(recordRoute(collection, id) ?? ''),
    /** `fallbackRoute` is for a screen that was opened by a link and has nothing behind it. */
    back: (fallbackRoute: string) =>
      router.canGoBack() ? leave(router.back) : replace(fallbackRoute),
    /** A section sits straight on Home, so that Back leads there and screens do not pile up. */
    toSection(route: string) {
      router.dismissTo(href(''));
      if (route) router.push(href(route));
    },
  };
}
