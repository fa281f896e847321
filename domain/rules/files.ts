import type { Action, FieldValues } from '@domain/schemas/action';
import { storedFileSchema } from '@domain/schemas/fields';

/** The paths of the files that a record's fields hold, singly or in a list. */
export function filePaths(fields: FieldValues | null | undefined) {
  return Object.values(fields ?? {})
    .flat()
    .flatMap((value) => storedFileSchema.safeParse(value).data?.path ?? []);
}

export function droppedFiles(before: FieldValues | null, after: FieldValues | null) {
  const keptPaths = filePaths(after);
  return filePaths(before).filter((path) => !keptPaths.includes(path));
}

/** The files that a settled action left on no record: those it took off, or those it never got to add. */
export function releasedFiles({ state, inversePayload }: Pick<Action, 'state' | 'inversePayload'>) {
  if (state === 'proposed' || state === 'approved') return [];

  return inversePayload.flatMap(({ collection, id, before, after }) => {
    const paths = state === 'executed' ? droppedFiles(before, after) : droppedFiles(after, before);
    return paths.length > 0 ? [{ collection, id, paths }] : [];
  });
}

/** Whatever else a colleague uploads might run as a page, so it is downloaded instead. */
export function isShownInBrowser(mime: string) {
  return /^(image\/(jpeg|png|webp|gif)|(video|audio)\/[\w-]+|application\/pdf)$/.test(mime);
}
