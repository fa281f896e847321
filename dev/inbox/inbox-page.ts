import escapeHtml from 'escape-html';

import { COLORS } from '@/constants/theme';
import type { ReceivedMail } from '@dev/inbox/mail-inbox';

function mailCard({ to, from, subject, text, receivedAt, attachments }: ReceivedMail) {
  const downloads = attachments.map(
    ({ name, base64 }) =>
      `<a download="${escapeHtml(name)}" href="data:application/octet-stream;base64,${base64}">${escapeHtml(name)}</a>`,
  );
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>${escapeHtml(`To ${to.join(', ')} · from ${from} · ${new Date(receivedAt).toLocaleTimeString()}`)}</small>
    <p>${escapeHtml(text)}</p>${downloads.join(' ')}
  </article>`;
}

export function inboxPage(mails: ReceivedMail[]) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width"><title>Lintel local inbox</title>
  <style>
    body { max-width: 720px; margin: auto; padding: 20px; font: 15px/1.5 system-ui; background: ${COLORS.page}; color: ${COLORS.ink} }
    article { margin: 12px 0; padding: 16px 20px; border: 1px solid ${COLORS.hairline}; border-radius: 16px; background: ${COLORS.card} }
    h2 { margin: 0; font-size: 16px } small { color: ${COLORS.soft} } a { color: ${COLORS.lavender} }
    p { white-space: pre-wrap; overflow-wrap: anywhere }
  </style>
  <h1>Local inbox</h1><small>Mail that Lintel sends lands here and goes no further. Reload to see new mail.</small>
  ${mails.map(mailCard).join('') || '<article>No mail yet.</article>'}`;
}
