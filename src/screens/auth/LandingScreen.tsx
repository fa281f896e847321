import { type Href, Redirect } from 'expo-router';

import { useNextPath } from '@/hooks/auth/use-next-path';
import { useSessionStore } from '@/stores/session-store';
import { studioPath } from '@domain/contracts/paths';

/** Leads on to a link, to the last studio or the only one, and otherwise to the picker. */
export function LandingScreen() {
  const { profile, lastStudioId } = useSessionStore();
  const next = useNextPath();
  const studioIds = profile?.studioIds ?? [];
  const studioId =
    studioIds.length === 1 ? studioIds[0] : studioIds.find((id) => id === lastStudioId);
  return <Redirect href={(next ?? (studioId ? studioPath(studioId) : '/studios')) as Href} />;
}
