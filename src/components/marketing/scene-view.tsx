import { Image } from 'expo-image';
import { View } from 'react-native';

import { SceneOverlay } from '@/components/marketing/scene-overlay';
import { StoredImage } from '@/components/ui/stored-image';
import { useMediaUrl } from '@/hooks/use-media-url';
import type { Box, Scene } from '@domain/slides/scene';

type SceneViewProps = { scene: Scene; label: string };

/** A slide as its file will look, as wide as its parent. */
export function SceneView({ scene, label }: SceneViewProps) {
  const { width, height, ground, photos, logo } = scene;
  const logoUrl = useMediaUrl(logo?.path).url;
  const place = (box: Box) =>
    ({
      position: 'absolute',
      left: `${(100 * box.left) / width}%`,
      top: `${(100 * box.top) / height}%`,
      width: `${(100 * box.width) / width}%`,
      height: `${(100 * box.height) / height}%`,
    }) as const;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full overflow-hidden rounded-xl"
      style={{ aspectRatio: width / height, backgroundColor: ground }}
    >
      {photos.map(({ path, box }, index) => (
        <View key={index} style={place(box)}>
          <StoredImage path={path} alt="" className="flex-1" />
        </View>
      ))}
      <SceneOverlay scene={scene} />
      {logo && logoUrl && (
        <Image
          source={{ uri: logoUrl, cacheKey: logo.path }}
          accessibilityLabel="Logo"
          contentFit="fill"
          tintColor={logo.tint}
          style={place(logo.box)}
        />
      )}
    </View>
  );
}
