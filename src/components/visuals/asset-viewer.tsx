import { StoredImage } from '@/components/ui/stored-image';
import { VideoPlayer } from '@/components/ui/video-player';
import { CompareSlider } from '@/components/visuals/compare-slider';
import { UnfinishedPicture } from '@/components/visuals/unfinished-picture';
import { ViewerWait } from '@/components/visuals/viewer-wait';
import { WorldViewer } from '@/components/visuals/world-viewer';
import { useMediaUrl } from '@/hooks/use-media-url';
import type { Asset } from '@domain/schemas/visuals';

type AssetViewerProps = { asset: Asset };

function AssetVideo({ asset }: AssetViewerProps) {
  const { url, error } = useMediaUrl(asset.resultPath);
  if (!url) return <ViewerWait asset={asset} error={error} />;
  return <VideoPlayer loops source={url} label={asset.title} className="flex-1" />;
}

/** Fills its parent with the viewer that suits the asset. */
export function AssetViewer({ asset }: AssetViewerProps) {
  if (asset.state !== 'done') return <UnfinishedPicture asset={asset} />;
  if (asset.kind === 'render') return <CompareSlider asset={asset} />;
  if (asset.kind === 'video') return <AssetVideo asset={asset} />;
  if (asset.kind === 'world3d') return <WorldViewer asset={asset} />;
  return <StoredImage path={asset.stillPath} alt={asset.title} fit="contain" className="flex-1" />;
}
