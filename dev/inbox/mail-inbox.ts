import express from 'express';
import { type AddressObject, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { inboxPage } from '@dev/inbox/inbox-page';

export type ReceivedMail = {
  to: string[];
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  receivedAt: number;
  attachments: { name: string; mime: string; base64: string }[];
};

const addressText = (field: AddressObject | undefined) => field?.text ?? '';

/** An SMTP server that delivers nothing, and a web page that shows what it was given. */
export function createMailInbox() {
  const mails: ReceivedMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.unshift({
          to: envelope.rcptTo.map(({ address }) => address),
          from: addressText(mail.from),
          replyTo: addressText(mail.replyTo),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          receivedAt: Date.now(),
          attachments: mail.attachments.map(({ filename = 'file', contentType, content }) => ({
            name: filename,
            mime: contentType,
            base64: content.toString('base64'),
          })),
        });
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));

  const web = express()
    .get('/mails.json', (_request, response) => response.json(mails))
    .get('/', async (_request, response) => response.send(await inboxPage(mails)));

  return { smtp, web };
}
