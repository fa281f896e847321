'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showWorld } from '@/services/visuals/show-world';

type WorldCanvasProps = {
  url: string;
  label: string;
  onOutcome: (outcome: 'shown' | 'failed') => Promise<void>;
  dom?: DOMProps;
};

/** On a device Expo runs this in a web view, which is why it is the default export. */
export default function WorldCanvas({ url, label, onOutcome }: WorldCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onOutcome);

  useEffect(() => {
    if (!canvas.current) return;
    const unmounting = new AbortController();
    showWorld(canvas.current, url, unmounting.signal).then(
      () => report('shown'),
      (error: unknown) => {
        console.warn('A 3D world could not be shown', error);
        return report('failed');
      },
    );
    return () => unmounting.abort();
  }, [url]);

  return (
    <canvas
      ref={canvas}
      role="application"
      tabIndex={0}
      aria-label={`${label}. Drag or use the arrow keys to look around.`}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        cursor: 'grab',
        outlineOffset: -2,
      }}
    />
  );
}
