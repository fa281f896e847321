import { useEffect } from 'react';

import { useStudio } from '@/hooks/use-studio';
import { studioKeyPrefix } from '@/services/device/saved-values';
import { loadNoteDraft, NO_NOTE_DRAFT, useNoteDrafts } from '@/stores/projects/note-drafts';

/** What the device holds of an unsaved note. `id` is the note's or, for a new one, its project's. */
export function useNoteDraft(id: string) {
  const { studio, me } = useStudio();
  const key = `${studioKeyPrefix(me.id, studio.id)}note-drafts/${id}/`;
  const draft = useNoteDrafts((drafts) => drafts[key]);

  useEffect(() => void loadNoteDraft(key), [key]);

  return { ...(draft ?? NO_NOTE_DRAFT), key, isLoaded: draft !== undefined };
}
