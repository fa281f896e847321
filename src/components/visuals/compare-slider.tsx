import { useLayout } from '@react-native-community/hooks';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { PictureLabel } from '@/components/visuals/picture-label';
import { onArrowKeys } from '@/utils/arrow-keys';
import type { Asset } from '@domain/schemas/visuals';

const STEP_PERCENT = 10;
/** A drag must go this far sideways first, so that the page still scrolls. */
const DRAG_START_PX = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type CompareSliderProps = { asset: Asset };

/** A render with the photo that it came from laid over its left part. */
export function CompareSlider({ asset }: CompareSliderProps) {
  const [percent, setPercent] = useState(35);
  const { onLayout, ...room } = useLayout();
  const aspect = asset.aspect ?? 1;
  const width = Math.min(room.width, room.height * aspect);

  const moveTo = (next: number) => setPercent(Math.min(100, Math.max(0, next)));
  const follow = ({ x }: { x: number }) => moveTo((100 * x) / width);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_START_PX, DRAG_START_PX]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onStart(follow),
  );

  return (
    <View
      onLayout={onLayout}
      className="flex-1 items-center justify-center overflow-hidden bg-well"
    >
      <GestureHandlerRootView style={{ width }}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            role="slider"
            tabIndex={0}
            aria-label="Before and after"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveTo(percent + (nativeEvent.actionName === 'increment' ? 1 : -1) * STEP_PERCENT)
            }
            {...onArrowKeys((right, down) => moveTo(percent + (right - down) * STEP_PERCENT))}
            style={{ width, height: width / aspect }}
          >
            <View className="pointer-events-none flex-1">
              <StoredImage path={asset.stillPath} alt={asset.title} className="flex-1" />
              <PictureLabel label="After" className="right-3 top-3" />
              <View
                className="absolute inset-y-0 left-0 overflow-hidden"
                style={{ width: `${percent}%` }}
              >
                <View className="flex-1" style={{ width }}>
                  <StoredImage path={asset.sourcePath} alt="The photo" className="flex-1" />
                  <PictureLabel label="Before" className="left-3 top-3" />
                </View>
              </View>
              <View
                className="absolute inset-y-0 w-0.5 items-center justify-center bg-ink"
                style={{ left: `${percent}%` }}
              >
                <View className="size-11 items-center justify-center rounded-full bg-lavender">
                  <Icon name="swap-horizontal" tone="onBright" />
                </View>
              </View>
            </View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
}
