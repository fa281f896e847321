import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { createSmtpMailer } from '@server/adapters/smtp-mailer';

const USUAL = { greeting: '220 ready', DATA: '354 go on' };

/**
 * The real mailer, and a local SMTP server that lasts until the test ends. `answers` replaces the
 * server's `greeting`, its answer to a command, or to the whole `message`, with a line or a function.
 */
export async function startMailServer(answers = {}, timeoutMs?: number) {
  const received = { recipients: [], messages: [] };
  const server = createServer((socket) => {
    let lines = null;
    function answer(step) {
      const reply = answers[step] ?? USUAL[step] ?? '250 ok';
      if (typeof reply === 'function') reply(socket);
      else socket.write(`${reply}\r\n`);
    }
    function hear(line) {
      if (lines && line !== '.') return lines.push(line);
      if (lines) received.messages.push(lines.join('\r\n'));
      const step = lines ? 'message' : line.slice(0, 4);
      if (step === 'RCPT') received.recipients.push(line.slice('RCPT TO:'.length));
      lines = step === 'DATA' ? [] : null;
      answer(step);
    }
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('line', hear)
      .on('error', () => socket.destroy());
    answer('greeting');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const url = `smtp://127.0.0.1:${server.address().port}`;
  return { ...received, mailer: createSmtpMailer(url, 'lintel@studio.example', timeoutMs) };
}
