import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { type OwnedRecord, useSaveRecord } from '@/hooks/records/use-save-record';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/firebase/new-id';
import { createOwnRecord } from '@/stores/record-writes';
import { type EditableCollection, type FieldsOf, specOf } from '@domain/collections';
import { recordRoute } from '@domain/contracts/paths';
import { changedFields } from '@domain/rules/undo';

/** A form that creates a record or, given one, edits it. `RecordFormScreen` draws its `editor`. */
export function useRecordForm<N extends EditableCollection, Input extends FieldValues>(
  collection: N,
  record: OwnedRecord | undefined,
  schema: z.ZodType<FieldsOf<N>, Input>,
  initialValues: Input,
) {
  const go = useGo();
  const [id] = useState(() => record?.id ?? newId());
  const { form, openedWith, clearDraft, discardDraft } = useDraftForm(
    `${collection}/${record?.id ?? JSON.stringify(initialValues)}`,
    schema,
    initialValues,
  );
  const { save, takeOver, ...rights } = useSaveRecord(collection, record);
  const { noun, route = '' } = specOf(collection);
  const detailRoute = recordRoute(collection, id) ?? '';

  async function submit(fields: FieldsOf<N>, write: typeof save) {
    // Only what this person changed, so that someone else's edit to another field survives.
    if (record) await write(changedFields(schema.safeParse(openedWith).data ?? {}, fields));
    else await createOwnRecord(collection, id, fields);

    clearDraft();
    if (record) go.back(detailRoute);
    else go.replace(detailRoute);
  }

  const saving = useTask(form.handleSubmit((fields) => submit(fields, save)));
  const takingOver = useTask(form.handleSubmit((fields) => submit(fields, takeOver)));

  async function cancel() {
    if (await discardDraft()) go.back(record ? detailRoute : route);
  }

  return { form, editor: { ...rights, noun, isNew: !record, saving, takingOver, cancel } };
}

export type RecordEditor = ReturnType<typeof useRecordForm>['editor'];
