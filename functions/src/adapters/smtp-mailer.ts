import { warn } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import type { Mailer } from '@server/ports/mail';

const SMTP_TIMEOUT_MS = 20_000;
const FIRST_REFUSAL_CODE = 400;

type SmtpFailure = { responseCode?: number; code?: string };

/** Once the message is on its way, anything but a clear no leaves the outcome open. */
function wasRefused({ responseCode = 0, code }: SmtpFailure) {
  return responseCode >= FIRST_REFUSAL_CODE || code === 'EENVELOPE';
}

export function createSmtpMailer(
  url: string,
  fromAddress: string,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  return {
    async send({ to, subject, text, senderName, replyTo, attachments = [] }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      // The message is read only once the server has greeted and taken the sign-in.
      let isOnItsWay = false;
      transport.use('stream', ({ message }, done) => {
        message.processFunc((content) => {
          isOnItsWay = true;
          return content;
        });
        done();
      });

      try {
        await transport.sendMail({
          from: { name: senderName, address: fromAddress },
          to: { name: '', address: to },
          replyTo: replyTo ? { name: senderName, address: replyTo } : undefined,
          subject,
          text,
          attachments: attachments.map(({ name, mime, bytes }) => ({
            filename: name,
            contentType: mime,
            content: Buffer.from(bytes),
          })),
        });
      } catch (error) {
        if (isOnItsWay && !wasRefused(error as SmtpFailure)) throw error;
        warn('The mail server took no message', error);
        throw new Refusal(
          'unavailable',
          'The mail server refused the message or could not be reached. Nothing was sent.',
        );
      }
    },
  };
}
