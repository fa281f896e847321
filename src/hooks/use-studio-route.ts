import { usePathname } from 'expo-router';

/** The parts of the current path after the studio: ["crm", "leads", id]. */
export function useStudioRoute() {
  return usePathname().split('/').slice(3);
}
