import { File, Paths } from 'expo-file-system';

export function removeRecording(uri: string) {
  new File(uri).delete();
}

/** An address from which a player can load a WAV. Only one plays at a time. */
export function toPlayableUri(base64: string) {
  const file = new File(Paths.cache, 'spoken-reply.wav');
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}
