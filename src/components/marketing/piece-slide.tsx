import { SlidePreview } from '@/components/marketing/slide-preview';
import { StoredImage } from '@/components/ui/stored-image';
import { slidesOf } from '@domain/rules/marketing';
import { joinFacts } from '@domain/rules/words';
import type { Piece } from '@domain/schemas/marketing';

type PieceSlideProps = { piece: Piece; index: number };

/** An approved slide shows its file, which a later change of style does not alter. */
export function PieceSlide({ piece, index }: PieceSlideProps) {
  const slide = slidesOf(piece)[index];
  const file = piece.state !== 'draft' && piece.format !== 'reel' && piece.files[index];
  if (!slide) return null;
  if (!file) return <SlidePreview piece={piece} slide={slide} />;

  return (
    <StoredImage
      path={file.path}
      alt={joinFacts('Approved slide', slide.headline)}
      className="aspect-[4/5] w-full rounded-xl"
    />
  );
}
