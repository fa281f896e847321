import { beforeAll, expect, test } from 'vitest';

import { createLocalPorts } from '@dev/functions/local-ports';
import { CALLS } from '@domain/contracts/calls';
import { handleCall } from '@server/handlers/handle-call';
import { callApi, createPerson, createStudio } from '@test/support/studio';

const TABLE = [
  {
    users: ['studioOwner', 'member', 'leaver', 'outsider', 'otherOwner'],
    calls:
      'saveProfile deleteAccount createStudio listMyInvites acceptInvite declineInvite voiceSetup',
  },
  {
    users: ['studioOwner', 'member'],
    calls: `runAction approveAction rejectAction undoAction setAcceptsEdits leaveStudio markAllRead
      stopReply retryReply reviseMail deleteConversation leaveConversation transcribe replyAudio
      previewImport runImport undoImport exportList
      getImagingEngines prepareSource submitJob retryJob addPhoto moveAsset deleteAsset
      draftCaption requestPieceApproval markPiecePublished`,
  },
  {
    users: ['studioOwner'],
    calls: `setAutonomy updateStudio hideFirstSteps deleteStudio readArchivePage
      sendInvite checkInviteMail revokeInvite setRole setMaySendMail removeMember
      kpis checkInvoiceMail invoicesCsv paymentsCsv
      feeReports saveFee saveRates saveBillingDetails invoicePdf
      setStyleProfile setStudioLogo approvePiece returnPiece`,
  },
].flatMap(({ users, calls }) => calls.split(/\s+/).map((name) => [name, users]));

const ports = createLocalPorts(process.env);
let studio, people;

beforeAll(async () => {
  studio = await createStudio();
  const [leaver, outsider, other] = await Promise.all([
    createPerson('Lee Leaver'),
    createPerson('Otto Outsider'),
    createStudio(),
  ]);
  await studio.join(leaver, { role: 'owner', active: false });
  people = {
    studioOwner: studio.owner,
    member: studio.member,
    leaver,
    outsider,
    otherOwner: other.owner,
    signedOut: null,
  };
});

test('the table has every call', () => {
  expect(TABLE.map(([name]) => name).sort()).toEqual(Object.keys(CALLS).sort());
});

// No call takes a bare string, so whoever is let in is told of their input, and nothing runs.
test.each(TABLE)('%s lets in %j', async (name, users) => {
  const answers = await Promise.all(
    Object.values(people).map((person) => {
      const request = {
        auth: person && { uid: person.id, token: {} },
        data: { name, studioId: studio.id, input: 'nonsense' },
      };
      return handleCall(request, ports).catch((error) => error.code);
    }),
  );
  const refusalOf = (user) => (user === 'signedOut' ? 'unauthenticated' : 'permission-denied');
  expect(answers).toEqual(
    Object.keys(people).map((user) =>
      users.includes(user) ? 'invalid-argument' : refusalOf(user),
    ),
  );
});

test('the deployed function takes its user from the ID token', async () => {
  const setAutonomy = (token) => callApi(token, studio.id, 'setAutonomy', { autonomy: 'ask_all' });
  await expect(setAutonomy(undefined)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  await expect(setAutonomy(studio.member.token)).rejects.toMatchObject({
    status: 'PERMISSION_DENIED',
  });

  await setAutonomy(studio.owner.token);
  expect((await studio.reload()).autonomy).toBe('ask_all');
});
