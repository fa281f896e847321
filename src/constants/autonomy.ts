import type { Autonomy } from '@domain/schemas/studio';

export const AUTONOMY_TEXTS: Record<Autonomy, { title: string; caption: string }> = {
  ask_all: { title: 'Ask always', caption: 'Every change waits for approval.' },
  ask_sensitive: {
    title: 'Ask for external or irreversible actions',
    caption: 'A change to one record runs at once. Deletes and bulk changes ask first.',
  },
  auto_internal: {
    title: 'Auto for internal actions',
    caption: 'Whatever can be undone runs at once, deletes and bulk changes too.',
  },
};
