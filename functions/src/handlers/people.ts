import { onDocumentCreated } from 'firebase-functions/firestore';

import type { peopleCalls } from '@domain/contracts/people';
import type { Area } from '@server/handlers/area';
import type { PushSender } from '@server/ports/push-sender';
import { markAllRead } from '@server/services/notifications/mark-all-read';
import { pushNotification } from '@server/services/notifications/push-notification';
import { acceptInvite, declineInvite, listMyInvites } from '@server/services/people/answer-invite';
import {
  leaveStudio,
  removeMember,
  setMaySendMail,
  setRole,
} from '@server/services/people/change-membership';
import { createStudio } from '@server/services/people/create-studio';
import { deleteAccount } from '@server/services/people/delete-account';
import { deleteStudio } from '@server/services/people/delete-studio';
import { sweepFollowUps } from '@server/services/people/follow-ups';
import { saveProfile } from '@server/services/people/profiles';
import { checkInviteMail, revokeInvite, sendInvite } from '@server/services/people/send-invite';
import { hideFirstSteps, updateStudio } from '@server/services/people/studio-details';
import { toRecord } from '@server/services/store/records';

function pushTrigger(sender: PushSender) {
  return onDocumentCreated(
    {
      document: 'studios/{studioId}/notifications/{id}',
      memory: '256MiB',
      timeoutSeconds: 30,
      // The inbox has it already, and a push that comes hours late only confuses.
      retry: false,
    },
    async ({ data, params }) => {
      const notification = data && toRecord('notifications', data);
      if (notification) await pushNotification(sender, params.studioId, notification);
    },
  );
}

export const peopleArea: Area<typeof peopleCalls> = {
  calls: {
    saveProfile,
    deleteAccount,
    createStudio,
    updateStudio,
    hideFirstSteps,
    deleteStudio,
    sendInvite,
    checkInviteMail,
    revokeInvite,
    listMyInvites,
    acceptInvite,
    declineInvite,
    setRole,
    setMaySendMail,
    removeMember,
    leaveStudio,
    markAllRead,
  },
  triggers: ({ push }) => (push ? { push: pushTrigger(push) } : {}),
  sweeps: [sweepFollowUps],
};
