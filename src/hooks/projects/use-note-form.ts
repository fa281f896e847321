import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useNoteDraft } from '@/hooks/projects/use-note-draft';
import { useNotePhotos } from '@/hooks/projects/use-note-photos';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showErrorToast, showToast } from '@/services/feedback/toast';
import { describeError } from '@/services/firebase/describe-error';
import { isOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { dropNoteDraft, keepNoteDraft, useNoteDrafts } from '@/stores/projects/note-drafts';
import { createOwnRecord } from '@/stores/record-writes';
import { discardUpload } from '@/stores/upload-file';
import { droppedFiles } from '@domain/rules/files';
import { type NoteFields, noteFields, type SiteNote } from '@domain/schemas/projects';

const DISCARD_PHOTOS = {
  title: 'Discard your photos?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** A site note's form. A new note is kept on the device as it is typed, and Save uploads its photos first. */
export function useNoteForm(projectId: string, note?: SiteNote) {
  const { today } = useStudio();
  const draft = useNoteDraft(note?.id ?? projectId);
  const { key } = draft;
  const initialValues: NoteFields = note
    ? noteFields.parse(note)
    : { projectId, day: today, text: '', photos: [] };

  const { form, editor } = useRecordForm('notes', note, noteFields, initialValues, {
    returnTo: `projects/${projectId}`,
    async create(id, fields) {
      await createOwnRecord('notes', id, fields);
      await dropNoteDraft(key);
      showToast('Site note saved');
    },
  });
  const photos = useNotePhotos(form, draft);
  const [uploadError, setUploadError] = useState<string>();

  const { reset, subscribe } = form;
  const keepsDraft = !note && draft.isLoaded;
  useEffect(() => {
    if (!keepsDraft) return;
    const kept = useNoteDrafts.getState()[key]?.fields;
    if (kept) reset(kept, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void keepNoteDraft(key, 'fields', { ...values }),
    });
  }, [keepsDraft, key, reset, subscribe]);

  // An upload carries on after its screen is left, when the subscription above has ended.
  async function keepFields() {
    if (!note) await keepNoteDraft(key, 'fields', form.getValues());
  }

  async function uploadThen(finish: () => Promise<void>) {
    setUploadError(undefined);
    if (await form.trigger()) await photos.upload(keepFields);
    await finish();
  }

  // A toast as well, since the notice with Retry may be scrolled out of view.
  function showUploadError(error: unknown) {
    showErrorToast(error);
    if (isOnline()) setUploadError(describeError(error));
  }
  const saving = useTask(() => uploadThen(editor.saving.run), showUploadError);
  const takingOver = useTask(() => uploadThen(editor.takingOver.run), showUploadError);

  async function cancel() {
    if (saving.isBusy || takingOver.isBusy) return false;
    const values = form.getValues();
    // The editor asks about changed fields, and knows nothing of photos that are still waiting.
    const hasOnlyPhotos = draft.waitingPhotos.length > 0 && isEqual(values, initialValues);
    if (hasOnlyPhotos && !(await askToConfirm(DISCARD_PHOTOS))) return false;
    if (!(await editor.cancel())) return false;

    droppedFiles(values, initialValues).forEach(discardUpload);
    await dropNoteDraft(key);
    return true;
  }

  return {
    control: form.control,
    editor: { ...editor, saving, takingOver, cancel },
    photos,
    uploadError,
    isDraftRefused: draft.refusedParts.length > 0,
  };
}
