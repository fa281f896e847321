import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { type Studio, studioSchema } from '@domain/schemas/studio';
import { readStored } from '@domain/stored-record';
import type { Ports } from '@server/ports/ports';

const STUDIOS_AT_ONCE = 50;

/** Makes a chore of work for one studio. A studio that fails does not hold up the others. */
export function forEachStudio(work: (ports: Ports, studio: Studio) => Promise<void>) {
  return async (ports: Ports) => {
    const query = getFirestore()
      .collection('studios')
      .orderBy(FieldPath.documentId())
      .limit(STUDIOS_AT_ONCE);
    const errors: unknown[] = [];

    for (
      let page = await query.get();
      !page.empty;
      page = await query.startAfter(page.docs.at(-1)).get()
    ) {
      const studios = page.docs.flatMap((document) => readStored(studioSchema, document) ?? []);
      await Promise.all(
        studios.map((studio) => work(ports, studio).catch((error: unknown) => errors.push(error))),
      );
    }
    if (errors.length > 0) throw new AggregateError(errors, `${work.name} failed for some studios`);
  };
}
