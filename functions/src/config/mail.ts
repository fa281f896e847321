import { emailField } from '@domain/schemas/fields';
import { createSmtpMailer } from '@server/adapters/smtp-mailer';
import { type Environment, readAddress } from '@server/config/environment';
import type { MailPorts } from '@server/ports/mail';

export function configureMail(environment: Environment): MailPorts {
  const url = readAddress(environment, 'LINTEL_SMTP_URL', 'smtp');
  if (!url) return {};

  const from = emailField.safeParse(environment.LINTEL_MAIL_FROM).data;
  if (!from)
    throw new Error(
      'LINTEL_SMTP_URL is set, so LINTEL_MAIL_FROM must be an email address, with no name.',
    );
  return { mailer: createSmtpMailer(url, from) };
}
