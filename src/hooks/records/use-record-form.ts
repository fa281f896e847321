import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { type OwnedRecord, useSaveRecord } from '@/hooks/records/use-save-record';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/firebase/new-id';
import { createOwnRecord } from '@/stores/record-writes';
import { sectionOf } from '@/utils/section-of';
import { type EditableCollection, type FieldsOf, specOf } from '@domain/collections';
import { recordRoute } from '@domain/contracts/paths';
import { changedFields } from '@domain/rules/undo';

type CreateOptions<Fields> = {
  /** In place of writing the record as one's own. */
  create?: (id: string, fields: Fields) => Promise<unknown>;
  /** A new record's form closes back to here, instead of opening the record. */
  returnTo?: string;
};

/** A form that creates a record or, given one, edits it. `RecordFormScreen` draws its `editor`. */
export function useRecordForm<
  N extends EditableCollection,
  Input extends FieldValues,
  Fields extends FieldsOf<N>,
>(
  collection: N,
  record: OwnedRecord | undefined,
  schema: z.ZodType<Fields, Input>,
  initialValues: Input,
  {
    create = (id, fields) => createOwnRecord(collection, id, fields),
    returnTo,
  }: CreateOptions<NoInfer<Fields>> = {},
) {
  const [id] = useState(() => record?.id ?? newId());
  const { save, takeOver, ...rights } = useSaveRecord(collection, record);
  const { noun } = specOf(collection);
  const detailRoute = recordRoute(collection, id) ?? '';

  // Only what this person changed, so that someone else's edit to another field survives.
  const changesTo = (write: typeof save) => (fields: Fields, openedWith: Input) =>
    write(changedFields(schema.safeParse(openedWith).data ?? {}, fields));

  async function createRecord(fields: Fields) {
    await create(id, fields);
    return returnTo ? undefined : detailRoute;
  }

  const { form, editor, submitWith } = useScreenForm({
    name: `${collection}/${record?.id ?? JSON.stringify(initialValues)}`,
    schema,
    initialValues,
    backTo: record ? detailRoute : (returnTo ?? sectionOf(collection)),
    save: record ? changesTo(save) : createRecord,
  });
  const takingOver = useTask(submitWith(changesTo(takeOver)));

  return { form, editor: { ...editor, ...rights, noun, isNew: !record, takingOver } };
}

export type RecordEditor = ReturnType<typeof useRecordForm>['editor'];
