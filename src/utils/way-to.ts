import type { Href } from 'expo-router';

import { readLink } from '@domain/rules/read-link';

/** How to reach a path. The router takes all studios' layouts for one screen, so it must leave the open studio to enter another. */
export function wayTo(path: string, openStudioId: string | null) {
  const link = readLink(path);
  return link && link.studioId !== openStudioId
    ? ({ move: 'replace', href: { pathname: '/', params: { next: path } } } as const)
    : ({ move: 'push', href: path as Href } as const);
}
