import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { useNoteDraft } from '@/hooks/projects/use-note-draft';
import { lastingFile } from '@/services/media/lasting-file';
import type { LocalFile } from '@/services/media/media-store';
import { keepNoteDraft } from '@/stores/projects/note-drafts';
import { uploadFile } from '@/stores/upload-file';
import { Refusal } from '@domain/contracts/errors';
import { NOTE_PHOTOS_MAX } from '@domain/limits/projects';
import type { StoredFile } from '@domain/schemas/fields';
import { type NoteFields, TOO_MANY_PHOTOS } from '@domain/schemas/projects';

/** A note's photos. They wait on the device until Save, so that they can be added with no signal. */
export function useNotePhotos(
  form: UseFormReturn<NoteFields, unknown, NoteFields>,
  { key, waitingPhotos: waiting }: ReturnType<typeof useNoteDraft>,
) {
  const stored = useWatch({ control: form.control, name: 'photos' });
  const [fraction, setFraction] = useState(0);
  const room = NOTE_PHOTOS_MAX - stored.length - waiting.length;
  const setWaiting = (photos: LocalFile[]) => keepNoteDraft(key, 'waitingPhotos', photos);

  async function add(picked: LocalFile[]) {
    if (picked.length > room) throw new Refusal('invalid-argument', `${TOO_MANY_PHOTOS}.`);
    await setWaiting([...waiting, ...(await Promise.all(picked.map(lastingFile)))]);
  }

  function remove(photo: StoredFile | LocalFile) {
    if ('uri' in photo) void setWaiting(waiting.filter((other) => other !== photo));
    else
      form.setValue(
        'photos',
        stored.filter(({ path }) => path !== photo.path),
      );
  }

  /** A photo that has arrived moves into the form, so that a retry sends only the rest. */
  async function upload(onArrived: () => Promise<void>) {
    for (const [index, photo] of waiting.entries()) {
      const file = await uploadFile(photo, (part) => setFraction((index + part) / waiting.length));
      form.setValue('photos', [...form.getValues('photos'), file]);
      await onArrived();
      await setWaiting(waiting.slice(index + 1));
    }
  }

  return { all: [...stored, ...waiting], room, fraction, add, remove, upload };
}

export type NotePhotos = ReturnType<typeof useNotePhotos>;
