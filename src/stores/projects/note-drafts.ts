import { loadValue, removeValues, saveValue } from '@/services/device/saved-values';
import type { LocalFile } from '@/services/media/media-store';
import { createUserStore } from '@/stores/user-store';
import type { NoteFields } from '@domain/schemas/projects';

// Each part is saved by itself, so that a keystroke does not write the photos again.
type DraftParts = { fields: NoteFields | null; waitingPhotos: LocalFile[] };

type NoteDraft = DraftParts & { refusedParts: (keyof DraftParts)[] };

export const NO_NOTE_DRAFT: NoteDraft = { fields: null, waitingPhotos: [], refusedParts: [] };

/** Site notes that are not saved yet, by their key on the device. */
export const useNoteDrafts = createUserStore<Record<string, NoteDraft>>({});

function change(key: string, revise: (draft: NoteDraft) => Partial<NoteDraft>) {
  const draft = useNoteDrafts.getState()[key] ?? NO_NOTE_DRAFT;
  useNoteDrafts.setState({ [key]: { ...draft, ...revise(draft) } });
}

export async function loadNoteDraft(key: string) {
  if (useNoteDrafts.getState()[key]) return;
  const [fields, waitingPhotos] = await Promise.all([
    loadValue<NoteFields>(`${key}fields`),
    loadValue<LocalFile[]>(`${key}waitingPhotos`),
  ]);
  if (!useNoteDrafts.getState()[key])
    change(key, () => ({ fields, waitingPhotos: waitingPhotos ?? [] }));
}

export async function keepNoteDraft<Part extends keyof DraftParts>(
  key: string,
  part: Part,
  value: DraftParts[Part],
) {
  change(key, () => ({ [part]: value }));
  const isSaved = await saveValue(key + part, value);
  change(key, ({ refusedParts }) => ({
    refusedParts: [...refusedParts.filter((other) => other !== part), ...(isSaved ? [] : [part])],
  }));
}

export async function dropNoteDraft(key: string) {
  change(key, () => NO_NOTE_DRAFT);
  await removeValues(key);
}
