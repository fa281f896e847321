import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import type { Asset } from '@domain/schemas/visuals';

type ViewerWaitProps = { asset: Asset; error?: string; children?: ReactNode };

/** Covers a viewer while its file loads, or says why it did not. */
export function ViewerWait({ asset, error, children }: ViewerWaitProps) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-well p-5">
      <StoredImage path={asset.thumbnailPath} alt="" className="absolute inset-0 opacity-20" />
      {error ? (
        <Text role="alert" className="text-center">
          {error}
        </Text>
      ) : (
        <ActivityIndicator aria-label="Loading" color={COLORS.lavender} />
      )}
      {children}
    </View>
  );
}
