import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const NEAR_END_PX = 48;

/** Keeps a growing list at its end, until the reader scrolls back. */
export function useFollowEnd<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const last = useRef({ offsetPx: 0, heightPx: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offsetPx = nativeEvent.contentOffset.y;
    const heightPx = nativeEvent.contentSize.height;
    // The list also moves itself back, but only as far as its content has shrunk.
    const shrunkPx = Math.max(0, last.current.heightPx - heightPx);
    const wentBack = last.current.offsetPx - offsetPx > shrunkPx + 1;
    last.current = { offsetPx, heightPx };

    if (heightPx - offsetPx - nativeEvent.layoutMeasurement.height < NEAR_END_PX)
      setIsFollowing(true);
    else if (wentBack) setIsFollowing(false);
  }

  function goToEnd() {
    setIsFollowing(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onResize() {
    if (isFollowing) goToEnd();
  }

  return { listRef, isFollowing, goToEnd, onScroll, onResize };
}
