import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import { RECORDING_MAX_BYTES, VOICE_NAMES_MAX } from '@domain/limits/conversations';
import { idField, nameField } from '@domain/schemas/fields';

export const VOICE_NOT_SET_UP_MESSAGE =
  'Voice is not set up on the server. Ask your Lintel operator, or type your message.';

export type VoiceSetup = {
  canListen: boolean;
  /** Examples, where the recogniser hears only set phrases. Null where it takes free speech. */
  setPhrases: string[] | null;
};

export type Transcript = { text: string; receipt: string };

const conversationRef = z.object({ conversationId: idField });

export const conversationsCalls = {
  deleteConversation: defineCall()('member', conversationRef),
  leaveConversation: defineCall()('member', conversationRef),
  voiceSetup: defineCall<VoiceSetup>()('user', z.object({})),
  /** Charges once for each `requestId`. Null, and refunded, where nothing was understood. */
  transcribe: defineCall<Transcript | null>()(
    'member',
    z.object({
      requestId: idField.max(100),
      audioBase64: z
        .string()
        .max(Math.ceil(RECORDING_MAX_BYTES / 3) * 4, 'That recording is too large'),
      names: z.array(nameField).max(VOICE_NAMES_MAX).default([]),
    }),
  ),
  /** The WAV of a reply that redeemed a voice receipt. */
  replyAudio: defineCall<{ audioBase64: string }>()(
    'member',
    conversationRef.extend({ replyId: idField }),
  ),
};
