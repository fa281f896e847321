import { basename } from 'node:path/posix';

import { safeFileName } from '@domain/rules/file-name';
import type { FieldValues } from '@domain/schemas/action';
import { storedFileSchema } from '@domain/schemas/fields';

/** A record holds a file either with its name and type, or bare in a field such as `logoPath`. */
export function recordFiles(studioId: string, folder: string, record: FieldValues) {
  const held = Object.entries(record).flatMap(([field, value]) =>
    field.endsWith('Path') && typeof value === 'string'
      ? [{ path: value, name: basename(value) }]
      : [value].flat().flatMap((item) => storedFileSchema.safeParse(item).data ?? []),
  );
  return held
    .filter(({ path }) => path.startsWith(`studios/${studioId}/`))
    .filter((file, index, all) => all.findIndex(({ path }) => path === file.path) === index)
    .map(({ path, name }) => ({ path, name: `files/${folder}/${safeFileName(name)}` }));
}
