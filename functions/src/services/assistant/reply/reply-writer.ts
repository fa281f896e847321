import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { REPLY_WRITE_INTERVAL_MS } from '@domain/limits/assistant';
import type { Message } from '@domain/schemas/conversations';
import {
  blankReply,
  nullIfOvertaken,
  type Place,
  replyRef,
} from '@server/services/assistant/reply/reply-document';
import { touched } from '@server/services/store/records';

const STOP_CHECK_INTERVAL_MS = 1000;

/**
 * Writes a message's reply. The first write claims it, so a repeated trigger or a second tap on
 * Retry loses, and a quick answer takes one write. `signal` aborts once the reply is lost, stopped
 * or deleted. `replacedAt` is the update time of the ended reply that a retry replaces.
 */
export function createReplyWriter(place: Place, message: Message, replacedAt?: Timestamp) {
  const ref = replyRef(place, message.id);
  // A worker lives in real time, whatever day the studio's clock is set to.
  const blank = blankReply(message, Date.now());
  const control = new AbortController();
  let isClaimed = false;
  let lastUpdateTime = replacedAt;
  let queue: Promise<unknown> = Promise.resolve();
  let waitingText: string | undefined;
  let pause: NodeJS.Timeout | undefined;

  function check(reply: DocumentSnapshot) {
    if (reply.get('state') !== 'streaming' || reply.get('attempt') !== blank.attempt)
      control.abort();
  }

  async function write(change: object): Promise<boolean> {
    if (control.signal.aborted) return false;
    const fields = { ...(isClaimed ? touched() : blank), ...change };
    const writing = lastUpdateTime ? ref.update(fields, { lastUpdateTime }) : ref.create(fields);
    const result = await writing.catch(nullIfOvertaken);
    if (result) {
      lastUpdateTime = result.writeTime;
      return (isClaimed = true);
    }

    const reply = await ref.get();
    lastUpdateTime = reply.updateTime;
    check(reply);
    return write(change);
  }

  function inTurn<T>(step: () => T | Promise<T>) {
    const result = queue.then(step);
    queue = result.catch(warn);
    return result;
  }

  /** Throws unless this worker is the one that answers, and has not been stopped. */
  async function claim() {
    await inTurn(() => isClaimed || write({}));
    control.signal.throwIfAborted();
  }

  // A slow answer must show that it has begun, and a model that is still thinking must notice Stop.
  const watch = setInterval(
    () => void inTurn<unknown>(() => (isClaimed ? ref.get().then(check) : write({}))),
    STOP_CHECK_INTERVAL_MS,
  );

  /** The first text is written at once, and later text after a pause. */
  function show(text: string | undefined) {
    waitingText = text;
    if (pause || text === undefined) return;

    waitingText = undefined;
    void inTurn(() => write({ text }));
    pause = setTimeout(() => {
      pause = undefined;
      show(waitingText);
    }, REPLY_WRITE_INTERVAL_MS);
  }

  /** False where the reply was lost or stopped. `cards` are written even then, since they ran. */
  async function finish(fields: object, cards?: object) {
    clearTimeout(pause);
    clearInterval(watch);
    const isWritten = await inTurn(() => write({ ...fields, ...cards }));
    if (!isWritten && cards) await ref.update({ ...cards, ...touched() }).catch(nullIfOvertaken);
    return isWritten;
  }

  return { signal: control.signal, claim, show, finish };
}

export type ReplyWriter = ReturnType<typeof createReplyWriter>;
