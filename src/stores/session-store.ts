import { create } from 'zustand';

import { type Account, signOutOfAccount, watchAccount } from '@/services/auth/watch-account';
import { watchDocument } from '@/services/copy/watch-document';
import { loadValue, removeValues, saveValue } from '@/services/device/saved-values';
import { describeError } from '@/services/firebase/describe-error';
import { reportServerReachable } from '@/stores/connection-store';
import { formDrafts } from '@/stores/form-drafts';
import { closeStudio, forgetStudio } from '@/stores/studio-sync';
import { type UserProfile, userSchema } from '@domain/schemas/studio';

const SESSION_KEY = 'session';

type SavedSession = {
  account: Account | null;
  /** Undefined until it is known; null for an account that has none yet. */
  profile: UserProfile | null | undefined;
  lastStudioId: string | null;
};

type SessionState = SavedSession & {
  isRestoring: boolean;
  /** After signing out by choice, the next sign-in starts at Home and not where they left. */
  hasLeft: boolean;
  profileError: string | null;
};

const NO_SESSION = { account: null, profile: undefined, lastStudioId: null, profileError: null };

export const useSessionStore = create<SessionState>(() => ({
  ...NO_SESSION,
  isRestoring: true,
  hasLeft: false,
}));

function updateSession(change: Partial<SessionState>) {
  useSessionStore.setState(change);
  const { account, profile, lastStudioId } = useSessionStore.getState();
  if (account)
    void saveValue(SESSION_KEY, { account, profile, lastStudioId } satisfies SavedSession);
}

function watchProfile(userId: string) {
  return watchDocument(`users/${userId}`, userSchema, {
    onValue(profile) {
      const earlierIds = useSessionStore.getState().profile?.studioIds ?? [];
      updateSession({ profile, profileError: null });
      for (const id of earlierIds)
        if (!profile?.studioIds.includes(id)) void forgetStudio(userId, id);
    },
    onError: (error) => useSessionStore.setState({ profileError: describeError(error) }),
    onReachable: reportServerReachable,
  });
}

let stopProfile: (() => void) | undefined;

async function endSession() {
  stopProfile?.();
  stopProfile = undefined;
  useSessionStore.setState({ ...NO_SESSION, isRestoring: false });
  closeStudio();
  formDrafts.clear();
  reportServerReachable(true);
  await removeValues('');
}

async function followAccount(account: Account | null) {
  const earlier = useSessionStore.getState().account;
  if (!account || (earlier && earlier.id !== account.id)) await endSession();
  if (!account) return;

  updateSession({ account, isRestoring: false, hasLeft: false });
  stopProfile ??= watchProfile(account.id);
}

/** Shows the last user's copy at once, since Auth can take half a minute on a bad connection. */
export async function startSession() {
  const saved = await loadValue<SavedSession>(SESSION_KEY);
  if (saved?.account) useSessionStore.setState({ ...saved, isRestoring: false });
  watchAccount((account) => void followAccount(account));
}

export function retryProfile() {
  const { account } = useSessionStore.getState();
  stopProfile?.();
  stopProfile = account ? watchProfile(account.id) : undefined;
}

export function rememberStudio(lastStudioId: string) {
  updateSession({ lastStudioId });
}

export function signOut() {
  useSessionStore.setState({ hasLeft: true });
  return signOutOfAccount();
}
