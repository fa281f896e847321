import { ScrollView, View } from 'react-native';

import { PieceSlide } from '@/components/marketing/piece-slide';
import { VideoPlayer } from '@/components/ui/video-player';
import { useMediaUrl } from '@/hooks/use-media-url';
import type { Piece } from '@domain/schemas/marketing';

/** Narrower than a phone, so that the next slide shows at the edge. */
const SLIDE_WIDTHS = {
  post: 'w-[280px] min-[390px]:w-[350px]',
  carousel: 'w-[264px]',
  reel: 'w-[208px]',
};

type PieceViewerProps = { piece: Piece };

export function PieceViewer({ piece }: PieceViewerProps) {
  const hasVideo = piece.format === 'reel' && piece.state !== 'draft';
  const videoUrl = useMediaUrl(hasVideo ? piece.files[0]?.path : null).url;

  if (videoUrl)
    return (
      <VideoPlayer
        loops
        source={videoUrl}
        label="Reel"
        className="aspect-[9/16] w-60 self-center rounded-xl"
      />
    );

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Slides"
      tabIndex={0}
      className="-mx-5"
      contentContainerClassName="grow justify-center gap-2 px-5"
    >
      {piece.assetIds.map((_assetId, index) => (
        <View key={index} className={SLIDE_WIDTHS[piece.format]}>
          <PieceSlide piece={piece} index={index} />
        </View>
      ))}
    </ScrollView>
  );
}
