import type { conversationsCalls } from '@domain/contracts/conversations';
import type { Area } from '@server/handlers/area';

export const conversationsArea: Area<typeof conversationsCalls> = { calls: {} };
