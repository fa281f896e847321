import { type Href, Redirect } from 'expo-router';

import { useSessionStore } from '@/stores/session-store';
import { studioPath } from '@domain/contracts/paths';

/** Leads to the last studio or the only one, and otherwise to the picker. */
export function LandingScreen() {
  const { profile, lastStudioId } = useSessionStore();
  const studioIds = profile?.studioIds ?? [];
  const studioId =
    studioIds.length === 1 ? studioIds[0] : studioIds.find((id) => id === lastStudioId);
  return <Redirect href={(studioId ? studioPath(studioId) : '/studios') as Href} />;
}
