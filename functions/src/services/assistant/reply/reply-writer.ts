import type { DocumentReference, DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { REPLY_WRITE_INTERVAL_MS } from '@domain/limits/assistant';
import { nullIfOvertaken } from '@server/services/assistant/reply/reply-document';
import { touched } from '@server/services/store/records';

const STOP_CHECK_INTERVAL_MS = 1000;

/** The right to write a reply, won by creating or resetting its document. */
export type Claim = { ref: DocumentReference; attempt: string; writeTime: Timestamp };

/** Writes a reply for as long as the claim holds. `signal` aborts once it is stopped or deleted. */
export function createReplyWriter({ ref, attempt, writeTime }: Claim) {
  const control = new AbortController();
  let lastUpdateTime: Timestamp | undefined = writeTime;
  let queue: Promise<unknown> = Promise.resolve();
  let waitingText: string | undefined;
  let pause: NodeJS.Timeout | undefined;

  function check(reply: DocumentSnapshot) {
    if (reply.get('state') !== 'streaming' || reply.get('attempt') !== attempt) control.abort();
  }

  // A model that is still thinking causes no write, which would notice Stop.
  const watch = setInterval(() => void ref.get().then(check, warn), STOP_CHECK_INTERVAL_MS);

  async function write(fields: object): Promise<boolean> {
    if (control.signal.aborted) return false;
    const result = await ref
      .update({ ...fields, ...touched() }, { lastUpdateTime })
      .catch(nullIfOvertaken);
    if (result) {
      lastUpdateTime = result.writeTime;
      return true;
    }

    const reply = await ref.get();
    lastUpdateTime = reply.updateTime;
    check(reply);
    return write(fields);
  }

  /** The first text is written at once, and later text after a pause. */
  function show(text: string | undefined) {
    waitingText = text;
    if (pause || text === undefined) return;

    waitingText = undefined;
    queue = queue.then(() => write({ text })).catch(warn);
    pause = setTimeout(() => {
      pause = undefined;
      show(waitingText);
    }, REPLY_WRITE_INTERVAL_MS);
  }

  /** False where the reply had been stopped. */
  async function finish(fields: object) {
    clearTimeout(pause);
    clearInterval(watch);
    await queue;
    return write(fields);
  }

  return { signal: control.signal, show, finish };
}
