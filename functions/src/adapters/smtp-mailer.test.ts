import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';

import { Refusal } from '@domain/contracts/errors';
import { startMailServer } from '@test/support/mail-server';

const MAIL = { to: 'ana@client.example', subject: 'Plans', text: 'Hello', senderName: 'Olive' };
const SHORT_WAIT_MS = 1000;
const hang = () => {};
const drop = (socket) => socket.destroy();

test('names, subjects and file names stay text, and add no header or recipient', async () => {
  const { mailer, recipients, messages } = await startMailServer();
  const header = '\r\nBcc: other@client.example';
  await mailer.send({
    ...MAIL,
    subject: `Café${header}`,
    text: 'One\n.\nRCPT TO:<other@client.example>',
    senderName: `Jiří" <other@client.example>,${header}`,
    replyTo: 'jiri@studio.example',
    attachments: [{ name: `Plän"; x="${header}.pdf`, mime: `text/plain${header}`, bytes: [65] }],
  });

  const mail = await simpleParser(messages[0]);
  expect(recipients).toEqual(['<ana@client.example>']);
  expect(messages[0]).not.toMatch(/^Bcc:/im);
  expect(mail.subject).toMatch(/^Café\s+Bcc: other@client.example$/);
  expect(mail.text).toContain('RCPT TO');
  expect([...mail.from.value, ...mail.replyTo.value].map(({ address }) => address)).toEqual([
    'lintel@studio.example',
    'jiri@studio.example',
  ]);
  expect(mail.attachments).toMatchObject([{ filename: expect.stringMatching(/^Plän"; x="/) }]);
});

test.each([
  ['refuses the connection', { greeting: '554 no service' }],
  ['drops the connection', { greeting: drop }],
  ['never greets', { greeting: hang }, 50],
  ['greets with nonsense', { greeting: 'HTTP/1.1 400 Bad Request' }],
  ['refuses the recipient', { RCPT: '550 no such user' }],
  ['answers the recipient with nonsense', { RCPT: '<html>' }],
  ['refuses the message', { message: '552 too large' }],
])('nothing was sent where the server %s', async (_case, answers, timeoutMs) => {
  const { mailer } = await startMailServer(answers, timeoutMs);
  await expect(mailer.send(MAIL)).rejects.toThrow('Nothing was sent');
});

test.each([
  ['hangs', hang, SHORT_WAIT_MS],
  ['drops the connection', drop],
  ['answers nonsense', '123 what'],
])(
  'the outcome is open where the server takes the message and %s',
  async (_case, message, timeoutMs) => {
    const { mailer, messages } = await startMailServer({ message }, timeoutMs);
    await expect(mailer.send(MAIL)).rejects.not.toBeInstanceOf(Refusal);
    expect(messages).toHaveLength(1);
  },
);
