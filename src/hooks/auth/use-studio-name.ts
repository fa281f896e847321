import { useEffect, useState } from 'react';

import { loadSavedStudio } from '@/services/copy/saved-studio';
import { watchDocument } from '@/services/copy/watch-document';
import { studioKeyPrefix } from '@/services/device/saved-values';
import { studioSchema } from '@domain/schemas/studio';

/** The name of a studio that is not open: from the device first, then from the server. */
export function useStudioName(userId: string, studioId: string) {
  const [name, setName] = useState<string>();

  useEffect(() => {
    void loadSavedStudio(studioKeyPrefix(userId, studioId)).then((saved) =>
      setName((known) => known ?? saved?.studio.name),
    );
    return watchDocument(`studios/${studioId}`, studioSchema, {
      onValue: (studio) => setName(studio?.name),
      onError: () => setName('A studio that you cannot open'),
    });
  }, [userId, studioId]);

  return name;
}
