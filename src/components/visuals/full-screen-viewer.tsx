import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { WorldViewer } from '@/components/visuals/world-viewer';
import { ZoomableImage } from '@/components/visuals/zoomable-image';
import { joinFacts } from '@domain/rules/words';
import type { Asset } from '@domain/schemas/visuals';

type FullScreenViewerProps = { asset: Asset; onClose: () => void };

export function FullScreenViewer({ asset, onClose }: FullScreenViewerProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <Overlay label={asset.title} onClose={onClose}>
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="flex-row items-center gap-2 py-1 pl-5 pr-2">
            <Text variant="label" numberOfLines={1} className="flex-1">
              {joinFacts(asset.title, asset.isPreview && 'Local preview')}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {asset.kind === 'world3d' ? (
            <WorldViewer asset={asset} />
          ) : (
            <ZoomableImage path={asset.stillPath} alt={asset.title} aspect={asset.aspect ?? 1} />
          )}
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
