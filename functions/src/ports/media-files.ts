/** The server's side of the app's `MediaStore`. Paths come from `mediaPath`. */
export type MediaFiles = {
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Removes one file, or everything under a path that ends in "/". A missing file is no error. */
  remove(path: string): Promise<void>;
};
