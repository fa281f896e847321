import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import { RETURN_NOTE_MAX_CHARS } from '@domain/limits/marketing';
import { idField, storedFileSchema, textField } from '@domain/schemas/fields';
import { pieceFields } from '@domain/schemas/marketing';
import { styleFields } from '@domain/schemas/style-profile';

const pieceRef = z.object({ pieceId: idField });

export const marketingCalls = {
  setStyleProfile: defineCall()('owner', styleFields),
  /** Takes one of the caller's uploads, or null to remove the logo. */
  setStudioLogo: defineCall()(
    'owner',
    z.object({ uploadPath: storedFileSchema.shape.path.nullable() }),
  ),
  draftCaption: defineCall<{ caption: string }>()('member', pieceFields),
  requestPieceApproval: defineCall()('member', pieceRef),
  /** `proof` is `proofOf` what the approver saw. Anything else is refused. */
  approvePiece: defineCall()('owner', pieceRef.extend({ proof: z.string() })),
  /** Puts a piece that waits for approval back to draft, and gives its owner the note. */
  returnPiece: defineCall()('owner', pieceRef.extend({ note: textField(RETURN_NOTE_MAX_CHARS) })),
  markPiecePublished: defineCall()('member', pieceRef),
};
