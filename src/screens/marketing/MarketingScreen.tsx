import { useWindowDimensions } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { PieceTile } from '@/components/marketing/piece-tile';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';

const UPRIGHT_TABLET_MIN_PX = 700;

export function MarketingScreen() {
  const go = useGo();
  const { isStudioOwner } = useStudio();
  const { records, load, loadMore } = usePagedRecords('marketingPieces');
  const selectedId = useStudioRoute()[1];
  const isBesideDetail = useIsWide();
  const { width } = useWindowDimensions();
  const addPiece = () => go.to('marketing/new');

  return (
    <Screen
      title="Marketing"
      scrolls={false}
      actions={
        <>
          {isStudioOwner && (
            <IconButton
              icon="color-palette-outline"
              label="Studio style"
              onPress={() => go.to('marketing/style')}
            />
          )}
          <IconButton isSolid icon="add" label="New piece" onPress={addPiece} />
        </>
      }
    >
      <RecordList
        records={records}
        load={load}
        columns={isBesideDetail || width < UPRIGHT_TABLET_MIN_PX ? 2 : 4}
        onEndReached={loadMore}
        renderRow={(piece) => <PieceTile piece={piece} isSelected={piece.id === selectedId} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            message="Turn gallery pictures into a post, a carousel or a reel in the studio's style."
          >
            <Button icon="add" label="Create a piece" onPress={addPiece} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
