import { create } from 'zustand';

/** Searches, filters and segments, by key. */
export const useViewStore = create<Record<string, unknown>>(() => ({}));
