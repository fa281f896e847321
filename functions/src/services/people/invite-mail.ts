import { INVITE_VALID_DAYS } from '@domain/limits/people';
import type { OutgoingMail } from '@server/ports/mail';

type InviteFacts = {
  to: string;
  inviter: { name: string; email: string };
  studioName: string;
  appUrl?: string;
};

/** Anyone can sign up and invite, so a name must not be able to carry a link or a line of its own. */
function plainName(name: string) {
  return name.replace(/[^\p{L}\p{M}\p{N}&+'’,-]+/gu, ' ').trim();
}

export function inviteMail({ to, inviter, studioName, appUrl }: InviteFacts): OutgoingMail {
  const studio = plainName(studioName) || 'their studio';
  const paragraphs = [
    `${plainName(inviter.name)} (${inviter.email}) has invited you to join ${studio} on Lintel.`,
    `To accept, open Lintel and sign in or create an account as ${to}.`,
    appUrl && new URL('/studios', appUrl).href,
    `The invite lasts ${INVITE_VALID_DAYS} days. If you did not expect it, ignore this mail.`,
  ];
  return {
    to,
    senderName: 'Lintel',
    subject: `Join ${studio} on Lintel`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
