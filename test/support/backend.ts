import { getApps } from 'firebase-admin/app';

import type { ReceivedMail } from '@dev/inbox/mail-inbox';
import { portsFrom } from '@dev/ports';
import { connectAdmin } from '@dev/stack/local-environment';

if (getApps().length === 0) connectAdmin();

export const ports = portsFrom(Number(process.env.LINTEL_PORT));

/** What the local inbox holds for an address, newest first. */
export async function mailsTo(address: string) {
  const mails = (await (
    await fetch(`http://127.0.0.1:${ports.inbox}/mails.json`)
  ).json()) as ReceivedMail[];
  return mails.filter((mail) => mail.to.includes(address));
}

export async function postJson(url: string, body: unknown, token?: string) {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}
