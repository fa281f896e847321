import { Pressable, View } from 'react-native';

import { PieceSlide } from '@/components/marketing/piece-slide';
import { Text } from '@/components/ui/text';
import { PIECE_STATUS_LOOKS } from '@/constants/marketing';
import { useGo } from '@/hooks/use-go';
import { describeFormat, pieceStatus } from '@domain/rules/marketing';
import type { Piece } from '@domain/schemas/marketing';

type PieceTileProps = { piece: Piece; isSelected: boolean };

export function PieceTile({ piece, isSelected }: PieceTileProps) {
  const go = useGo();
  const { label, accent } = PIECE_STATUS_LOOKS[pieceStatus(piece)];

  return (
    <Pressable
      role="button"
      aria-current={isSelected || undefined}
      onPress={() => go.toRecord('marketingPieces', piece.id)}
      className={`rounded-2xl border p-1.5 active:opacity-70 ${isSelected ? 'border-lavender/35 bg-lavender/10' : 'border-hairline bg-card'}`}
    >
      <View aria-hidden className="aspect-[4/5] items-center justify-center">
        <View className={piece.format === 'reel' ? 'w-[70%]' : 'w-full'}>
          <PieceSlide piece={piece} index={0} />
        </View>
      </View>
      <View className="p-1.5 pt-2.5">
        <Text variant="eyebrow" tone={accent}>
          {label}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {piece.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {describeFormat(piece)}
        </Text>
      </View>
    </Pressable>
  );
}
