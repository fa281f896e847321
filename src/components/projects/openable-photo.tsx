import { Pressable } from 'react-native';

import { StoredImage } from '@/components/ui/stored-image';
import { useOpenFile } from '@/hooks/projects/use-open-file';
import type { StoredFile } from '@domain/schemas/fields';

type OpenablePhotoProps = { photo: StoredFile };

export function OpenablePhoto({ photo }: OpenablePhotoProps) {
  const opening = useOpenFile(photo);
  return (
    <Pressable
      role="button"
      aria-label={`Open ${photo.name}`}
      onPress={() => opening.run()}
      className="active:opacity-70"
    >
      <StoredImage
        path={photo.path}
        alt={photo.name}
        fit="contain"
        className="aspect-[4/3] rounded-2xl"
      />
    </Pressable>
  );
}
