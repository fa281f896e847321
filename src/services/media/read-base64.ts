import { File } from 'expo-file-system';

/** A local file's bytes, to travel in a call. */
export function readBase64(uri: string) {
  return new File(uri).base64();
}
