import type { marketingCalls } from '@domain/contracts/marketing';
import type { Area } from '@server/handlers/area';
import {
  markPiecePublished,
  requestPieceApproval,
  returnPiece,
} from '@server/services/marketing/advance-piece';
import { approvePiece } from '@server/services/marketing/approve-piece';
import { draftCaption } from '@server/services/marketing/draft-caption';
import { setStudioLogo, setStyleProfile } from '@server/services/marketing/style-profile';

export const marketingArea: Area<typeof marketingCalls> = {
  calls: {
    setStyleProfile,
    setStudioLogo,
    draftCaption,
    requestPieceApproval,
    approvePiece,
    returnPiece,
    markPiecePublished,
  },
};
