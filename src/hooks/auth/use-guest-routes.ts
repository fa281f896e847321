import { router, useLocalSearchParams } from 'expo-router';

/** Moves between sign-in, sign-up and reset, keeping the link that brought the user. */
export function useGuestRoutes() {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return (pathname: '/sign-in' | '/sign-up' | '/reset-password') =>
    router.replace({ pathname, params: next ? { next } : {} });
}
