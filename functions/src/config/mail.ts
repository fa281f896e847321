import { createSmtpMailer } from '@server/adapters/smtp-mailer';
import type { Environment } from '@server/config/environment';
import type { MailPorts } from '@server/ports/mail';

export function configureMail({ LINTEL_SMTP_URL, LINTEL_MAIL_FROM }: Environment): MailPorts {
  if (!LINTEL_SMTP_URL) return {};
  if (!LINTEL_MAIL_FROM)
    throw new Error('LINTEL_SMTP_URL is set, so LINTEL_MAIL_FROM is needed too.');
  return { mailer: createSmtpMailer(LINTEL_SMTP_URL, LINTEL_MAIL_FROM) };
}
