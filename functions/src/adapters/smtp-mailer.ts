import { Refusal } from '@domain/contracts/errors';
import type { Mailer } from '@server/ports/mail';

const SMTP_TIMEOUT_MS = 20_000;

type SmtpFailure = { responseCode?: number; code?: string; syscall?: string };

/** The server said no, or was never reached. A connection lost later leaves the outcome open. */
function certainlyUnsent({ responseCode, code, syscall }: SmtpFailure) {
  return (
    responseCode !== undefined ||
    syscall === 'connect' ||
    ['EDNS', 'EAUTH', 'EENVELOPE', 'ETLS'].includes(code ?? '')
  );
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
        if (!certainlyUnsent(error as SmtpFailure)) throw error;
        throw new Refusal(
          'unavailable',
          'The mail server refused the message or could not be reached. Nothing was sent.',
        );
      }
    },
  };
}
