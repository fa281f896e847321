import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PictureLabel } from '@/components/visuals/picture-label';
import { ViewerWait } from '@/components/visuals/viewer-wait';
import { useMediaUrl } from '@/hooks/use-media-url';
import type { Asset } from '@domain/schemas/visuals';

const FAILURE = 'This 3D world could not be shown. It needs a connection and WebGL.';
const WEB_VIEW = { scrollEnabled: false, style: { flex: 1 } };

// three.js is large, so it is fetched here and nowhere else. `React.lazy` would never try twice.
const loadCanvas = () => import('@/components/visuals/world-canvas');

type AttemptProps = { asset: Asset; onRetry: () => void };

function Attempt({ asset, onRetry }: AttemptProps) {
  const { url, error } = useMediaUrl(asset.resultPath);
  const [canvas, setCanvas] = useState<Awaited<ReturnType<typeof loadCanvas>>>();
  const [outcome, setOutcome] = useState<'shown' | 'failed'>();
  const problem = outcome === 'failed' ? FAILURE : error;

  useEffect(() => {
    loadCanvas().then(setCanvas, () => setOutcome('failed'));
  }, []);

  return (
    <View className="flex-1">
      {canvas && url ? (
        <canvas.default
          url={url}
          label={asset.title}
          dom={WEB_VIEW}
          onOutcome={async (next) => setOutcome(next)}
        />
      ) : null}
      {outcome === 'shown' ? (
        <PictureLabel label="Drag to look around" className="bottom-3 left-3" />
      ) : (
        <ViewerWait asset={asset} error={problem}>
          {problem ? <Button look="outline" label="Try again" onPress={onRetry} /> : null}
        </ViewerWait>
      )}
    </View>
  );
}

type WorldViewerProps = { asset: Asset };

export function WorldViewer({ asset }: WorldViewerProps) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} asset={asset} onRetry={() => setAttempt(attempt + 1)} />;
}
