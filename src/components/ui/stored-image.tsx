import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useMediaUrl } from '@/hooks/use-media-url';
import { classNames } from '@/utils/class-names';

type StoredImageProps = {
  path: string | null | undefined;
  alt: string;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel in memory, not only as many as its size on screen needs. */
  isZoomable?: boolean;
  className?: string;
};

/** An image from the media store. `className` gives it its size. */
export function StoredImage({ path, alt, fit = 'cover', isZoomable, className }: StoredImageProps) {
  const { url, error } = useMediaUrl(path);
  const [brokenUrl, setBrokenUrl] = useState<string>();

  return (
    <View className={classNames('items-center justify-center overflow-hidden bg-well', className)}>
      {url && url !== brokenUrl ? (
        <Image
          source={{ uri: url, cacheKey: path ?? undefined }}
          recyclingKey={path}
          accessibilityLabel={alt}
          contentFit={fit}
          allowDownscaling={!isZoomable}
          onError={() => setBrokenUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={url || error ? 'cloud-offline-outline' : 'image-outline'} tone="faint" />
      )}
    </View>
  );
}
