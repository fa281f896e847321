import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import {
  changeListening,
  currentListening,
  type Listening,
  type SendTranscript,
  useCaptureStore,
} from '@/stores/voice/capture-store';
import { cancelCapture, finishListening, startListening } from '@/stores/voice/listen';

const TAP_MAX_MS = 350;
const CANCEL_DISTANCE_PX = 80;

/** Hold to record and slide away to cancel. A tap, a key or a screen reader records until Done. */
export function useHoldToTalk(onSend: SendTranscript) {
  const press = useRef({ x: 0, y: 0, atMs: 0 });

  function start(grip: Listening['grip']) {
    // On web a click follows every release, by which time the card is open.
    if (useCaptureStore.getState().capture) return;
    useCaptureStore.setState({ onSend });
    startListening(grip);
  }

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const distancePx = Math.hypot(pageX - press.current.x, pageY - press.current.y);
    const grip = distancePx > CANCEL_DISTANCE_PX ? 'away' : 'held';
    if (currentListening()?.grip !== grip) changeListening({ grip });
  }

  function release() {
    const listening = currentListening();
    if (listening?.grip === 'away') return cancelCapture();

    // Someone who let go to answer the permission prompt has not spoken yet either.
    const isTap = Date.now() - press.current.atMs < TAP_MAX_MS || !listening?.startedAt;
    if (isTap) changeListening({ grip: 'free' });
    else finishListening();
  }

  const holdHandlers: ViewProps = {
    onStartShouldSetResponderCapture: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      press.current = { x: pageX, y: pageY, atMs: Date.now() };
      start('held');
      // Keeps a scroll view on Android from taking the touch.
      return true;
    },
    onResponderMove: follow,
    onResponderRelease: release,
    onResponderTerminate: () => changeListening({ grip: 'free' }),
  };
  return { holdHandlers, startHandsFree: () => start('free') };
}
