import type { StoredDocument } from '@domain/stored-record';
import type { Ports } from '@server/ports/ports';
import { answerMessage } from '@server/services/assistant/reply/answer-message';
import type { Place } from '@server/services/assistant/reply/reply-document';
import { loadToolLoop } from '@server/services/assistant/reply/write-reply';
import { toRecord } from '@server/services/store/records';

/** Replies set off the trigger too. They need no answer, so the instance gets ready for the next. */
export async function receiveMessage(ports: Ports, place: Place, document: StoredDocument) {
  const message = document.data()?.role === 'user' && toRecord('messages', document);
  await (message ? answerMessage(ports, place, message) : loadToolLoop());
}
