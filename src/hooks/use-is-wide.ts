import { useWindowDimensions } from 'react-native';

import { WIDE_MIN_PX } from '@/constants/layout';

/** A tablet in landscape, or a desktop. */
export function useIsWide() {
  return useWindowDimensions().width >= WIDE_MIN_PX;
}
