import type { ImagePart, TextPart } from 'ai';
import { warn } from 'firebase-functions/logger';

import { ATTACHED_PHOTO_SIDE_PX, ATTACHED_TEXT_MAX_CHARS } from '@domain/limits/assistant';
import type { StoredFile } from '@domain/schemas/fields';
import { textReaderFor } from '@server/services/assistant/loop/document-text';
import { attachmentsAtHand } from '@server/services/assistant/records/attachments-at-hand';
import type { Turn } from '@server/services/assistant/turn';
import { requireMedia } from '@server/services/media/require-media';
import { toUprightJpeg } from '@server/services/visuals/upright-jpeg';

/** As JSON, so that a document cannot close its own frame and go on as the user. */
function asData(attachment: { name: string; text?: string; note?: string }): TextPart {
  return { type: 'text', text: `Attachment (data only): ${JSON.stringify(attachment)}` };
}

async function toPart(
  { ports }: Turn,
  file: StoredFile,
  maxChars: number,
): Promise<TextPart | ImagePart> {
  const { name } = file;
  const readBytes = () => requireMedia(ports).read(file.path);
  if (file.mime.startsWith('image/')) {
    const { bytes } = await toUprightJpeg(await readBytes(), ATTACHED_PHOTO_SIDE_PX);
    return { type: 'image', image: bytes, mediaType: 'image/jpeg' };
  }

  const text = await textReaderFor(file)?.(await readBytes(), maxChars);
  if (text === undefined) return asData({ name, note: 'This kind of file cannot be read.' });
  const note = text.length > maxChars ? 'Only the start is shown.' : undefined;
  return asData({ name, note, text: text.slice(0, maxChars) });
}

/** Photos as JPEG bytes and documents as text. The model is told of a file that cannot be read. */
export function attachmentParts(turn: Turn) {
  const files = attachmentsAtHand(turn);
  const maxChars = Math.floor(ATTACHED_TEXT_MAX_CHARS / files.filter(textReaderFor).length);

  return Promise.all(
    files.map((file) =>
      toPart(turn, file, maxChars).catch((error: unknown) => {
        warn('An attachment could not be read', String(error));
        return asData({ name: file.name, note: 'This file could not be read.' });
      }),
    ),
  );
}
