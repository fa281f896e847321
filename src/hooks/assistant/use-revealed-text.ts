import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { REPLY_WRITE_INTERVAL_MS } from '@domain/limits/assistant';
import { revealedPart } from '@domain/rules/message-text';

const FRAME_MS = 32;
/** A short answer is not drawn out to fill the interval. */
const SLOWEST_CHARS_PER_MS = 0.25;

/** Spreads each piece of a reply over the time until the next. What was there at first shows whole. */
export function useRevealedText(id: string, text: string, isStreaming: boolean) {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState({ id, length: text.length });
  const length = progress.id === id ? progress.length : text.length;
  const currentLength = useEffectEvent(() => length);
  // A retry starts again from nothing, and an answer that comes in one piece is not held back.
  const cameWhole = length === 0 && text !== '' && !isStreaming;
  if (progress.id !== id || length > text.length || cameWhole)
    setProgress({ id, length: text.length });

  useEffect(() => {
    const from = currentLength();
    if (from >= text.length) return;

    const charsPerMs = Math.max(
      SLOWEST_CHARS_PER_MS,
      (text.length - from) / REPLY_WRITE_INTERVAL_MS,
    );
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const reached = Math.min(
        text.length,
        from + Math.ceil((Date.now() - startedAt) * charsPerMs),
      );
      setProgress({ id, length: reached });
      if (reached === text.length) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [id, text.length]);

  const shownLength = isMotionReduced ? text.length : length;
  const isRevealing = isStreaming || shownLength < text.length;
  return { shown: isRevealing ? revealedPart(text, shownLength) : text, isRevealing };
}
