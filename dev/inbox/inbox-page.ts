import { COLORS } from '@/constants/theme';
import { listAccountLinks } from '@dev/inbox/account-links';
import { accountLinkCard, mailCard, pushCard } from '@dev/inbox/inbox-cards';
import type { ReceivedMail } from '@dev/inbox/mail-inbox';
import { type SentPush, sentPushes } from '@dev/stand-ins/push/push-stand-ins';

const PUSHES_SHOWN = 20;

function section(title: string, cards: string[]) {
  return `<h2>${title}</h2>${cards.join('') || '<article>Nothing yet.</article>'}`;
}

export async function inboxPage(mails: ReceivedMail[]) {
  const links = await listAccountLinks();
  const { docs } = await sentPushes().orderBy('createdAt', 'desc').limit(PUSHES_SHOWN).get();
  const pushes = docs.map((push) => push.data() as SentPush);

  return `<!doctype html><html lang="en"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width"><title>Lintel local inbox</title>
  <style>
    body { max-width: 720px; margin: auto; padding: 20px; font: 15px/1.5 system-ui; background: ${COLORS.page}; color: ${COLORS.ink} }
    article { margin: 12px 0; padding: 16px 20px; border: 1px solid ${COLORS.hairline}; border-radius: 16px; background: ${COLORS.card} }
    h3 { margin: 0; font-size: 16px } small { color: ${COLORS.soft} } a { color: ${COLORS.lavender} }
    p { white-space: pre-wrap; overflow-wrap: anywhere } form { margin-top: 12px }
  </style>
  <h1>Local inbox</h1><small>Mail that Lintel sends lands here and goes no further. Reload to see new mail.</small>
  ${section('Account links', links.map(accountLinkCard))}
  ${section('Mail', mails.map(mailCard))}
  ${section('Pushes', pushes.map(pushCard))}`;
}
