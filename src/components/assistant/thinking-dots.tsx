import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';

const DELAYS_MS = [0, 160, 320];
const DOT = { width: 7, height: 7, borderRadius: 4, backgroundColor: COLORS.lavender };
const PULSE = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function ThinkingDots() {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      role="progressbar"
      aria-label="Lintel is answering"
      className="h-[22px] flex-row items-center gap-1.5"
    >
      {DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={isMotionReduced ? DOT : { ...DOT, ...PULSE, animationDelay }}
        />
      ))}
    </View>
  );
}
