import { useState } from 'react';

import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { readOlderMessages } from '@/services/assistant/read-older-messages';
import { isOnline } from '@/stores/connection-store';
import { joinPages, toTurns } from '@domain/rules/thread';
import type { Message } from '@domain/schemas/conversations';

const PAGE_SIZE = 24;

type Held = { live: readonly Message[]; messages: readonly Message[]; firstId?: string };

/** A conversation's turns. The newest page is live, and older pages are added as they are asked for. */
export function useThread(conversationId: string) {
  const { studio } = useStudio();
  const page = usePagedRecords('messages', { parentId: conversationId }, PAGE_SIZE);
  const [held, setHeld] = useState<Held>({ live: page.records, messages: page.records });
  if (held.live !== page.records)
    setHeld({ ...held, live: page.records, messages: joinPages(page.records, held.messages) });

  const oldestId = held.messages.at(-1)?.id;
  const hasOlder = page.hasMore && oldestId !== held.firstId;

  const loading = useTask(async () => {
    if (!oldestId || !hasOlder || !isOnline()) return;
    const { older, isLastPage } = await readOlderMessages(
      studio.id,
      conversationId,
      oldestId,
      PAGE_SIZE,
    );
    setHeld((now) => {
      if (now.messages.at(-1)?.id !== oldestId) return now;
      const messages = [...now.messages, ...older];
      return { ...now, messages, firstId: isLastPage ? messages.at(-1)?.id : undefined };
    });
  });

  return { turns: toTurns(held.messages), load: page.load, hasOlder, loadOlder: loading.run };
}

export type Thread = ReturnType<typeof useThread>;
