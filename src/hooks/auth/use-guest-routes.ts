import { router } from 'expo-router';

import { useNextPath } from '@/hooks/auth/use-next-path';

/** Moves between sign-in, sign-up and reset, keeping the link that brought the user. */
export function useGuestRoutes() {
  const next = useNextPath();
  return (pathname: '/sign-in' | '/sign-up' | '/reset-password') =>
    router.replace({ pathname, params: next ? { next } : {} });
}
