import { useLocalSearchParams } from 'expo-router';

/** One of the app's own paths. "//host" and the like would lead out of it. */
const OWN_PATH = /^\/\w/;

/** The link that the user is on their way to, from the address's `next`. */
export function useNextPath() {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && OWN_PATH.test(next) ? next : undefined;
}
