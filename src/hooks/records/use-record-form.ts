import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { type OwnedRecord, useSaveRecord } from '@/hooks/records/use-save-record';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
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
  const go = useGo();
  const [id] = useState(() => record?.id ?? newId());
  const { form, openedWith, clearDraft, discardDraft } = useDraftForm(
    `${collection}/${record?.id ?? JSON.stringify(initialValues)}`,
    schema,
    initialValues,
  );
  const { save, takeOver, ...rights } = useSaveRecord(collection, record);
  const { noun } = specOf(collection);
  const detailRoute = recordRoute(collection, id) ?? '';

  async function submit(fields: Fields, write: typeof save) {
    // Only what this person changed, so that someone else's edit to another field survives.
    if (record) await write(changedFields(schema.safeParse(openedWith).data ?? {}, fields));
    else await create(id, fields);

    clearDraft();
    if (record) go.back(detailRoute);
    else if (returnTo) go.back(returnTo);
    else go.replace(detailRoute);
  }

  const saving = useTask(form.handleSubmit((fields) => submit(fields, save)));
  const takingOver = useTask(form.handleSubmit((fields) => submit(fields, takeOver)));

  /** Resolves to whether the form closed. */
  async function cancel() {
    const mayClose = await discardDraft();
    if (mayClose) go.back(record ? detailRoute : (returnTo ?? sectionOf(collection)));
    return mayClose;
  }

  return { form, editor: { ...rights, noun, isNew: !record, saving, takingOver, cancel } };
}

export type RecordEditor = ReturnType<typeof useRecordForm>['editor'];
