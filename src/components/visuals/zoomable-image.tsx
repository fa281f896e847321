import { useLayout } from '@react-native-community/hooks';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { StoredImage } from '@/components/ui/stored-image';
import { onArrowKeys } from '@/utils/arrow-keys';

const MAX_ZOOM = 8;
const BUTTON_ZOOM = 1.6;
const DOUBLE_TAP_ZOOM = 3;
const KEY_STEP_PX = 80;

type ZoomableImageProps = { path: string | null; alt: string; aspect: number };

/** Zooms by pinch, double tap or buttons, and pans by drag or arrow keys. */
export function ZoomableImage({ path, alt, aspect }: ZoomableImageProps) {
  const { onLayout, width, height } = useLayout();
  const fittedWidth = Math.min(width, height * aspect);
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const show = (zoom: number, x: number, y: number) => {
    'worklet';
    const spareX = Math.max(0, fittedWidth * zoom - width) / 2;
    const spareY = Math.max(0, (fittedWidth / aspect) * zoom - height) / 2;
    view.set({ zoom, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) });
  };

  const panBy = (right: number, down: number) => {
    'worklet';
    const { zoom, x, y } = view.get();
    show(zoom, x + right, y + down);
  };

  /** The point at `focusX` and `focusY` from the middle stays where it is. */
  const zoomBy = (factor: number, focusX: number, focusY: number) => {
    'worklet';
    const { zoom, x, y } = view.get();
    const growth = clamp(zoom * factor, 1, MAX_ZOOM) / zoom;
    show(zoom * growth, focusX + (x - focusX) * growth, focusY + (y - focusY) * growth);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      'worklet';
      panBy(changeX, changeY);
    }),
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomBy(scaleChange, focalX - width / 2, focalY - height / 2);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        'worklet';
        zoomBy(view.get().zoom > BUTTON_ZOOM ? 0 : DOUBLE_TAP_ZOOM, x - width / 2, y - height / 2);
      }),
  );

  const style = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          role="group"
          tabIndex={0}
          aria-label="Picture"
          onLayout={onLayout}
          {...onArrowKeys((right, down) => panBy(-right * KEY_STEP_PX, -down * KEY_STEP_PX))}
          className="flex-1 overflow-hidden"
        >
          <Animated.View style={[StyleSheet.absoluteFill, style]}>
            <StoredImage
              isZoomable
              path={path}
              alt={alt}
              fit="contain"
              className="pointer-events-none flex-1"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-5 flex-row gap-2 self-center rounded-full bg-page/70">
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / BUTTON_ZOOM, 0, 0)} />
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM, 0, 0)} />
      </View>
    </View>
  );
}
