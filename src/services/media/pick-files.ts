import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

import type { LocalFile } from '@/services/media/media-store';
import { Refusal } from '@domain/contracts/errors';
import { FILE_MAX_BYTES, FILE_NAME_MAX_CHARS } from '@domain/limits';
import { formatBytes } from '@domain/rules/words';

function toLocalFile(
  uri: string,
  name: string,
  mime: string | undefined,
  sizeBytes = 0,
): LocalFile {
  if (sizeBytes > FILE_MAX_BYTES) {
    throw new Refusal(
      'invalid-argument',
      `${name} is too large. A file can be up to ${formatBytes(FILE_MAX_BYTES)}.`,
    );
  }
  return {
    uri,
    name: name.slice(-FILE_NAME_MAX_CHARS),
    mime: mime || 'application/octet-stream',
    sizeBytes,
  };
}

/** Empty where the user backs out. Refuses a file that is too large. */
export async function pickDocuments(options: { multiple?: boolean; type?: string[] } = {}) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) =>
    toLocalFile(uri, name, mimeType, size),
  );
}

/** The system's photo picker needs no permission; the camera does. */
export async function pickPhotos(source: 'library' | 'camera', maxCount = 1) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal(
      'permission-denied',
      'Lintel may not use the camera. Allow it in system settings, or choose a file instead.',
    );
  }
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ quality: 0.9 })
    : launchImageLibraryAsync({
        quality: 0.9,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        // JPEG and not HEIC, which a colleague's browser could not show.
        preferredAssetRepresentationMode: Representation.Compatible,
      }));

  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) =>
    toLocalFile(uri, fileName ?? 'photo.jpg', mimeType ?? 'image/jpeg', fileSize),
  );
}
