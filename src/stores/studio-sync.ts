import { accountKnown } from '@/services/auth/watch-account';
import {
  type CollectionCopy,
  loadCollection,
  saveCollection,
} from '@/services/copy/saved-collection';
import { loadSavedStudio, saveStudio } from '@/services/copy/saved-studio';
import { syncCollection } from '@/services/copy/sync-collection';
import { watchDocument } from '@/services/copy/watch-document';
import { removeValues, studioKeyPrefix } from '@/services/device/saved-values';
import { describeError } from '@/services/firebase/describe-error';
import { onReconnect } from '@/stores/connection-store';
import { collectionState, NO_COPY, updateCollection, useCopyStore } from '@/stores/copy-store';
import { forgetListed } from '@/stores/listed-records';
import { WHOLE_COLLECTIONS, type WholeCollection } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { studioSchema } from '@domain/schemas/studio';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 15_000;

type Opening = { userId: string; studioId: string; keyPrefix: string; signal: AbortSignal };
type Copy = CollectionCopy<{ id: string }>;

let opening: AbortController | undefined;

/** Stops listeners and pending saves. */
export function closeStudio() {
  opening?.abort();
  useCopyStore.setState(NO_COPY);
}

/** For someone who no longer belongs to a studio: wipes what the device holds of it. */
export async function forgetStudio(userId: string, studioId: string) {
  if (useCopyStore.getState().studioId === studioId) {
    opening?.abort();
    useCopyStore.setState({ ...NO_COPY, userId, studioId, isDenied: true });
  }
  await removeValues(studioKeyPrefix(userId, studioId));
}

function fail({ userId, studioId, signal }: Opening, error: unknown) {
  if (signal.aborted) return;
  if ((error as { code?: string }).code === 'permission-denied')
    void forgetStudio(userId, studioId);
  else useCopyStore.setState({ error: describeError(error) });
}

function keepWhole(
  { studioId, keyPrefix, signal }: Opening,
  name: WholeCollection,
  epoch: string,
  saved: Copy | null,
) {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let saving = Promise.resolve();

  return syncCollection({
    studioId,
    name,
    saved,
    signal,
    onProgress: (progress) => updateCollection(name, { progress }),
    onCopy(copy) {
      updateCollection(name, { confirmed: copy.records, isLoaded: true });
      // With nothing after the saved cursor, that cursor still serves.
      if (copy.records === saved?.records) return;

      const save = () =>
        void (saving = saving.then(() => saveCollection(keyPrefix + name, epoch, copy, signal)));
      clearTimeout(saveTimer);
      saveTimer = setTimeout(save, saved || saveTimer ? SAVE_DELAY_MS : 0);
    },
  });
}

async function showSavedCopy({ keyPrefix, signal }: Opening) {
  const saved = await loadSavedStudio(keyPrefix);
  if (!saved) return null;

  const { studio, names } = saved;
  const loaded = await Promise.all(
    names.map((name) => loadCollection(keyPrefix + name, studio.epoch)),
  );
  if (signal.aborted) return null;

  const copies = new Map(names.map((name, index) => [name, loaded[index]]));
  for (const [name, copy] of copies)
    if (copy) updateCollection(name, { confirmed: copy.records, isLoaded: true });
  useCopyStore.setState({ studio });
  return { epoch: studio.epoch, copies };
}

async function sync(open: Opening, saved: Awaited<ReturnType<typeof showSavedCopy>>) {
  const { studioId, keyPrefix, signal } = open;
  await accountKnown();
  if (signal.aborted) return;

  let epoch = saved?.epoch;
  let isSyncing = false;

  const stop = watchDocument(`studios/${studioId}`, studioSchema, {
    onValue(studio) {
      if (!studio)
        return fail(
          open,
          new Refusal(
            'failed-precondition',
            'This studio could not be read. Update Lintel and try again.',
          ),
        );
      if (epoch !== undefined && epoch !== studio.epoch) return void startAfresh(open);

      epoch = studio.epoch;
      useCopyStore.setState({ studio });
      void saveStudio(keyPrefix, studio);
      if (isSyncing) return;

      isSyncing = true;
      for (const name of WHOLE_COLLECTIONS) {
        keepWhole(open, name, studio.epoch, saved?.copies.get(name) ?? null).catch(
          (error: unknown) => {
            fail(open, error);
            // A list that shows has no Try again, and would fall behind unseen.
            if (collectionState(name).isLoaded)
              setTimeout(() => signal.aborted || retrySync(), RETRY_DELAY_MS);
          },
        );
      }
    },
    onError: (error) => fail(open, error),
  });
  signal.addEventListener('abort', stop);
}

async function startAfresh({ userId, studioId, keyPrefix }: Opening) {
  opening?.abort();
  useCopyStore.setState({ ...NO_COPY, userId, studioId });
  await removeValues(keyPrefix);
  retrySync();
}

function isOpen(userId: string, studioId: string) {
  const current = useCopyStore.getState();
  return current.userId === userId && current.studioId === studioId;
}

async function startSync(userId: string, studioId: string) {
  opening?.abort();
  opening = new AbortController();
  forgetListed();
  useCopyStore.setState(
    isOpen(userId, studioId) ? { error: null, isDenied: false } : { ...NO_COPY, userId, studioId },
  );

  const open = {
    userId,
    studioId,
    keyPrefix: studioKeyPrefix(userId, studioId),
    signal: opening.signal,
  };
  sync(open, await showSavedCopy(open)).catch((error: unknown) => fail(open, error));
}

/** Resolves once the device's copy of a studio shows, and goes on to keep it up to date. */
export async function openStudio(userId: string, studioId: string) {
  const { error, isDenied } = useCopyStore.getState();
  if (!isOpen(userId, studioId) || error || isDenied) await startSync(userId, studioId);
}

export function retrySync() {
  const { userId, studioId } = useCopyStore.getState();
  if (userId && studioId) void startSync(userId, studioId);
}

onReconnect(() => {
  if (useCopyStore.getState().error) retrySync();
});
