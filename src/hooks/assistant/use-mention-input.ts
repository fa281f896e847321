import { useState } from 'react';

import { changeDraft, type Draft } from '@/stores/assistant/draft-store';
import { typedMentionStart } from '@domain/rules/mentions';
import type { Mention } from '@domain/schemas/conversations';

/** The text on either side of the "@" and its search. */
type Slot = { before: string; after: string };

/** The search lives in the draft itself, so nothing typed is lost while the sheet opens or closes. */
export function useMentionInput(key: string, { text, mentions }: Draft) {
  const [slot, setSlot] = useState<Slot | null>(null);

  function onChangeText(typed: string) {
    const at = typedMentionStart(text, typed);
    if (at !== null) setSlot({ before: typed.slice(0, at), after: typed.slice(at + 1) });
    changeDraft(key, { text: typed });
  }

  function startMention() {
    const before = text.replace(/\S$/, '$& ');
    setSlot({ before, after: '' });
    changeDraft(key, { text: `${before}@` });
  }

  const sheet = slot && {
    search: text.slice(slot.before.length + 1, text.length - slot.after.length),
    onSearch: (search: string) =>
      changeDraft(key, { text: `${slot.before}@${search}${slot.after}` }),
    onPick(mention: Mention) {
      changeDraft(key, {
        text: `${slot.before}@${mention.label} ${slot.after.replace(/^ /, '')}`,
        mentions: [mention, ...mentions],
      });
    },
    onClose: () => setSlot(null),
  };
  return { onChangeText, startMention, sheet };
}
