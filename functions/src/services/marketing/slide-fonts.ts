import type { Font } from 'fontkit';

import type { Typeface } from '@domain/schemas/style-profile';

export type SlideFonts = Record<Typeface, Font>;

let loading: Promise<SlideFonts> | undefined;

/** The same files that the app's preview loads. */
export function loadSlideFonts() {
  loading ??= import('fontkit').then(({ openSync }) => ({
    sans: openSync(
      require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    ) as Font,
    serif: openSync(
      require.resolve('@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf'),
    ) as Font,
  }));
  return loading;
}
