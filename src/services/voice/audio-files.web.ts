export function removeRecording(uri: string) {
  URL.revokeObjectURL(uri);
}

export function toPlayableUri(base64: string) {
  return `data:audio/wav;base64,${base64}`;
}
