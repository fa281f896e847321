import escapeHtml from 'escape-html';

import type { AccountLink } from '@dev/inbox/account-links';
import type { ReceivedMail } from '@dev/inbox/mail-inbox';
import type { SentPush } from '@dev/stand-ins/push/push-stand-ins';
import { joinFacts } from '@domain/rules/words';

const LOCAL_LINK = /^http:\/\/localhost:\d+[\w/-]*$/gm;

const timeOf = (instantMs: number) => new Date(instantMs).toLocaleTimeString();

function card(title: string, facts: string[], contentHtml: string) {
  return `<article><h3>${escapeHtml(title)}</h3><small>${escapeHtml(joinFacts(...facts))}</small>${contentHtml}</article>`;
}

export function mailCard({ to, from, subject, text, receivedAt, attachments }: ReceivedMail) {
  const downloads = attachments.map(
    ({ name, base64 }) =>
      `<a download="${escapeHtml(name)}" href="data:application/octet-stream;base64,${base64}">${escapeHtml(name)}</a>`,
  );
  const body = escapeHtml(text).replace(LOCAL_LINK, '<a href="$&">$&</a>');
  const facts = [`To ${to.join(', ')}`, `from ${from}`, timeOf(receivedAt)];
  return card(subject, facts, `<p>${body}</p>${downloads.join(' ')}`);
}

/** The emulator has no page that asks for the new password, and takes it in the link instead. */
function resetForm(link: URL) {
  link.searchParams.delete('newPassword');
  const hidden = [...link.searchParams].map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<form action="${escapeHtml(link.href)}">${hidden.join('')}
    <label>New password <input type="password" name="newPassword" required></label> <button>Set password</button></form>`;
}

export function accountLinkCard({ email, requestType, oobLink }: AccountLink) {
  return requestType === 'PASSWORD_RESET'
    ? card('Reset your password', [`To ${email}`], resetForm(new URL(oobLink)))
    : card(
        'Verify your email',
        [`To ${email}`],
        `<p><a href="${escapeHtml(oobLink)}">Verify this address</a></p>`,
      );
}

export function pushCard({ title, body, userId, tokens, createdAt }: SentPush) {
  const facts = [`To user ${userId}`, tokens.join(', '), timeOf(createdAt)];
  return card(title, facts, `<p>${escapeHtml(body)}</p>`);
}
