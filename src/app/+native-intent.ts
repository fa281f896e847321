import { OAUTH_REDIRECT_PATH } from '@/config/social-settings';

/** Google's answer arrives as a link. The sign-in that asked for it reads it, so the router stays put. */
export function redirectSystemPath({ path }: { path: string }) {
  return path.includes(`:/${OAUTH_REDIRECT_PATH}`) ? null : path;
}
