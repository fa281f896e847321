import type { conversationsCalls } from '@domain/contracts/conversations';
import type { Area } from '@server/handlers/area';
import { deleteConversation } from '@server/services/conversations/delete-conversation';
import { leaveConversation } from '@server/services/conversations/leave-conversation';
import { refundAbandonedRecordings } from '@server/services/voice/refund-recording';
import { replyAudio } from '@server/services/voice/reply-audio';
import { transcribe, voiceSetup } from '@server/services/voice/transcribe';

export const conversationsArea: Area<typeof conversationsCalls> = {
  calls: { deleteConversation, leaveConversation, voiceSetup, transcribe, replyAudio },
  sweeps: [refundAbandonedRecordings],
};
