import { useLayout } from '@react-native-community/hooks';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen, ScreenBody } from '@/components/layout/screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { IconButton } from '@/components/ui/icon-button';
import { AssetActions } from '@/components/visuals/asset-actions';
import { AssetFacts } from '@/components/visuals/asset-facts';
import { AssetViewer } from '@/components/visuals/asset-viewer';
import { DeleteAssetButton } from '@/components/visuals/delete-asset-button';
import { FullScreenViewer } from '@/components/visuals/full-screen-viewer';
import { JobStatus } from '@/components/visuals/job-status';
import { useIsWide } from '@/hooks/use-is-wide';
import { ASSET_TYPES } from '@domain/rules/assets';
import { joinFacts } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

const WAITING_ASPECT = 3 / 2;
/** A tall picture takes no more of the window than this, so that its buttons show. */
const MAX_HEIGHT_SHARE = 0.6;

type AssetDetailProps = { asset: Asset };

function AssetDetail({ asset }: AssetDetailProps) {
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const pane = useLayout();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isDone = asset.state === 'done';
  const viewer = <AssetViewer asset={asset} />;
  const aspectRatio = asset.aspect ?? WAITING_ASPECT;
  const viewerHeight = Math.min(width / aspectRatio, height * MAX_HEIGHT_SHARE);

  return (
    <Screen
      eyebrow={joinFacts(ASSET_TYPES[asset.kind].noun, asset.isPreview && 'Local preview')}
      title={asset.title}
      backTo="studio"
      scrolls={false}
      actions={
        // A video has its player's own full screen.
        isDone &&
        asset.kind !== 'video' && (
          <IconButton
            icon="expand-outline"
            label="Full screen"
            onPress={() => setIsFullScreen(true)}
          />
        )
      }
    >
      <View className="flex-1 flex-row">
        {isWide && (
          <View onLayout={pane.onLayout} className="mb-5 ml-5 mt-1 flex-1">
            <View
              className="min-h-48 overflow-hidden rounded-2xl"
              style={{ height: Math.min(pane.width / aspectRatio, pane.height) }}
            >
              {viewer}
            </View>
          </View>
        )}
        <View className={isWide ? 'w-[320px]' : 'flex-1'}>
          <ScreenBody>
            {!isWide && (
              <View className="-mx-5 min-h-48" style={{ height: viewerHeight }}>
                {viewer}
              </View>
            )}
            {isDone ? <AssetActions asset={asset} /> : <JobStatus asset={asset} />}
            <AssetFacts asset={asset} />
            <DeleteAssetButton asset={asset} />
          </ScreenBody>
        </View>
      </View>
      {isFullScreen && <FullScreenViewer asset={asset} onClose={() => setIsFullScreen(false)} />}
    </Screen>
  );
}

type AssetScreenProps = { id: string };

export function AssetScreen({ id }: AssetScreenProps) {
  return (
    <LiveRecordGate collection="assets" id={id}>
      {(asset) => <AssetDetail asset={asset} />}
    </LiveRecordGate>
  );
}
