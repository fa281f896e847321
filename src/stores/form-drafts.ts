/** What was typed into forms that were left unsaved, until sign-out. */
export const formDrafts = new Map<string, Record<string, unknown>>();
