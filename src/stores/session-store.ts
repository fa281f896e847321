import { create } from 'zustand';

import { signInWithProof, type SocialSignIn } from '@/services/auth/social-sign-in';
import {
  type Account,
  holdAuthUntil,
  signOutOfAccount,
  watchAccount,
} from '@/services/auth/watch-account';
import { loadCopy, saveCopy } from '@/services/copy/copied-values';
import { watchDocument } from '@/services/copy/watch-document';
import { afterPaint } from '@/services/device/after-paint';
import { removeValues } from '@/services/device/saved-values';
import { describeError } from '@/services/firebase/describe-error';
import { isOnline, onReconnect, reportServerReachable } from '@/stores/connection-store';
import { formDrafts } from '@/stores/form-drafts';
import { endPush, turnPushOff } from '@/stores/push-store';
import { closeStudio, forgetStudio, openStudio } from '@/stores/studio-sync';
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
  /** The name that a provider gave at sign-in, for a profile that is yet to be made. */
  offeredName: string;
  /** A studio that the user is leaving or deleting, so that losing it is not shown as a lock-out. */
  departingStudioId: string | null;
};

const NO_SESSION = { account: null, profile: undefined, lastStudioId: null, profileError: null };

export const useSessionStore = create<SessionState>(() => ({
  ...NO_SESSION,
  isRestoring: true,
  hasLeft: false,
  offeredName: '',
  departingStudioId: null,
}));

function updateSession(change: Partial<SessionState>) {
  useSessionStore.setState(change);
  const { account, profile, lastStudioId } = useSessionStore.getState();
  if (account)
    void saveCopy(SESSION_KEY, { account, profile, lastStudioId } satisfies SavedSession);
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
  endPush();
  reportServerReachable(true);
  await removeValues('');
}

async function followAccount(account: Account | null) {
  const earlier = useSessionStore.getState().account;
  if (!account || (earlier && earlier.id !== account.id)) await endSession();
  if (!account) return;

  updateSession({ account, isRestoring: false });
  stopProfile ??= watchProfile(account.id);
}

async function showLastSession() {
  const saved = await loadCopy<SavedSession>(SESSION_KEY);
  if (!saved?.account) return;

  if (saved.lastStudioId) await openStudio(saved.account.id, saved.lastStudioId);
  useSessionStore.setState({ ...saved, isRestoring: false });
  await afterPaint();
}

/** Shows the last user's copy first: Firebase is slow to load, and Auth can take half a minute on a bad connection. */
export async function startSession() {
  await holdAuthUntil(showLastSession());
  watchAccount((account) => void followAccount(account));
  onReconnect(() => {
    const { account, isRestoring } = useSessionStore.getState();
    if (!account && !isRestoring) endPush();
  });
}

export function retryProfile() {
  const { account } = useSessionStore.getState();
  stopProfile?.();
  stopProfile = account ? watchProfile(account.id) : undefined;
}

export function rememberStudio(lastStudioId: string) {
  updateSession({ lastStudioId, departingStudioId: null });
}

/** Runs a request that ends the user's own membership, and then wipes the studio from the device. */
export async function departFrom(userId: string, studioId: string, request: () => Promise<void>) {
  useSessionStore.setState({ departingStudioId: studioId });
  await request().catch((error: unknown) => {
    useSessionStore.setState({ departingStudioId: null });
    throw error;
  });
  await forgetStudio(userId, studioId);
}

export async function signInWithProvider(provider: SocialSignIn) {
  const proof = await provider.getCredential();
  if (!proof) return;
  useSessionStore.setState({ offeredName: proof.name ?? '' });
  await signInWithProof(proof.credential);
}

export async function signOut() {
  const { account } = useSessionStore.getState();
  if (account && isOnline()) {
    await turnPushOff(account.id).catch((error: unknown) =>
      console.warn('Could not stop push for this device', error),
    );
  }
  useSessionStore.setState({ hasLeft: true, offeredName: '' });
  await signOutOfAccount();
}
