import { splitAtMentions } from '@domain/rules/mentions';
import type { Mention, Message } from '@domain/schemas/conversations';
import { interpret } from '@server/services/assistant/interpreter/interpret';
import { needsRecords } from '@server/services/assistant/interpreter/reading/read-terms';
import {
  NAMED_COLLECTIONS,
  type NamedRecords,
  type Scene,
} from '@server/services/assistant/interpreter/scene';
import type { Ref, Request } from '@server/services/assistant/memory';
import { attachmentsAtHand } from '@server/services/assistant/records/attachments-at-hand';
import type { Turn } from '@server/services/assistant/turn';

const MENTIONED_TYPES: Record<Mention['type'], Ref['type']> = {
  client: 'contacts',
  project: 'projects',
  member: 'members',
  lead: 'leads',
  deal: 'deals',
};

const NO_RECORDS: NamedRecords = {
  projects: [],
  deals: [],
  contacts: [],
  leads: [],
  deadlines: [],
  documents: [],
};

function toRequest(message: Message): Request {
  // Filing is all that can be done with a bare attachment, and it asks for the project.
  if (!message.text.trim()) return { text: 'File this under', pins: [] };

  let end = 0;
  const pins = splitAtMentions(message).flatMap(({ text, mention }) => {
    end += text.length;
    return mention
      ? [{ type: MENTIONED_TYPES[mention.type], id: mention.id, start: end - text.length, end }]
      : [];
  });
  return { text: message.text, pins };
}

/** Interprets a turn's message. The studio's names are loaded only if the message may hold one. */
export async function understand(turn: Turn) {
  const { studio, me, members, today, draft, records } = turn;
  const request = toRequest(turn.message);
  const hasAttachments = attachmentsAtHand(turn).length > 0;
  const scene: Scene = {
    ...NO_RECORDS,
    studio,
    me,
    members,
    today,
    memory: draft.memory,
    hasAttachments,
  };

  const quick = needsRecords(request, scene) ? undefined : interpret(request, scene);
  if (quick?.isPlainQuestion) return quick;

  const loaded = await Promise.all(
    NAMED_COLLECTIONS.map(async (name) => [name, await records.of(name)]),
  );
  return interpret(request, { ...scene, ...Object.fromEntries(loaded) });
}
