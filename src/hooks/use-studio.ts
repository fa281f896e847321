import { createContext, use } from 'react';

import type { Day } from '@domain/rules/dates';
import type { Member, Studio } from '@domain/schemas/studio';

type OpenStudio = { studio: Studio; me: Member; isStudioOwner: boolean; today: Day };

// A context and not the store, so that screens keep a value while the store empties at sign-out.
export const StudioContext = createContext<OpenStudio | null>(null);

/** The open studio, the user's membership of it, and today's date in its time zone. */
export function useStudio() {
  const open = use(StudioContext);
  if (!open) throw new Error('useStudio needs a screen inside a studio');
  return open;
}
