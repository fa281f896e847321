import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import { idField, nameField } from '@domain/schemas/fields';
import { inviteFields } from '@domain/schemas/invite';
import { profileFields, type Role, ROLES, studioFields } from '@domain/schemas/studio';

export type WaitingInvite = {
  studioId: string;
  studioName: string;
  inviterName: string;
  role: Role;
};

const nothing = z.object({});
const studioRef = z.object({ studioId: idField });
const memberRef = z.object({ userId: idField });
/** Who takes over a leaver's records. */
const heir = { heirId: idField };

export const peopleCalls = {
  /** Creates the profile, or renames the user in it and in each of their studios. */
  saveProfile: defineCall()('user', profileFields),
  deleteAccount: defineCall()('user', nothing),

  createStudio: defineCall<{ studioId: string }>()(
    'user',
    studioFields.extend({ requestId: idField }),
  ),
  updateStudio: defineCall()('owner', studioFields),
  hideFirstSteps: defineCall()('owner', nothing),
  deleteStudio: defineCall()('owner', z.object({ name: nameField })),

  /** For an address that has an invite already, it sends that again with a new end date. */
  sendInvite: defineCall<{ isMailed: boolean }>()('owner', inviteFields),
  /** Refuses where an invite could only be saved, and not mailed. */
  checkInviteMail: defineCall()('owner', nothing),
  revokeInvite: defineCall()('owner', z.object({ inviteId: idField })),
  listMyInvites: defineCall<WaitingInvite[]>()('user', nothing),
  acceptInvite: defineCall()('user', studioRef),
  declineInvite: defineCall()('user', studioRef),

  setRole: defineCall()('owner', memberRef.extend({ role: z.enum(ROLES) })),
  setMaySendMail: defineCall()('owner', memberRef.extend({ maySendMail: z.boolean() })),
  removeMember: defineCall()('owner', memberRef.extend(heir)),
  leaveStudio: defineCall()('member', z.object(heir)),

  markAllRead: defineCall()('member', nothing),
};
