import type { LocalFile } from '@/services/media/media-store';
import { createUserStore } from '@/stores/user-store';
import type { Mention } from '@domain/schemas/conversations';
import type { StoredFile } from '@domain/schemas/fields';

export type DraftAttachment = {
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  stored: StoredFile | null;
  error: string | null;
};

export type Draft = {
  text: string;
  mentions: Mention[];
  attachments: DraftAttachment[];
  voiceReceipt: string | null;
};

export const EMPTY_DRAFT: Draft = { text: '', mentions: [], attachments: [], voiceReceipt: null };

/** Unsent messages, by `draftKey`, until sign-out. */
export const useDraftStore = createUserStore<Record<string, Draft>>({});

/** With no id, the key of the conversation that is yet to be started. */
export function draftKey(studioId: string, conversationId = 'new') {
  return `${studioId}/${conversationId}`;
}

export function readDraft(key: string, drafts = useDraftStore.getState()) {
  return drafts[key] ?? EMPTY_DRAFT;
}

export function changeDraft(key: string, change: Partial<Draft>) {
  useDraftStore.setState({ [key]: { ...readDraft(key), ...change } });
}
