import type { z } from 'zod';

import type { assistantActions } from '@domain/contracts/assistant';
import { Refusal } from '@domain/contracts/errors';
import { FILE_MAX_BYTES } from '@domain/limits';
import { formatBytes } from '@domain/rules/words';
import type { Plan, PlanContext } from '@server/services/actions/kind';
import { readWholeFile } from '@server/services/media/read-whole-file';
import { requireMedia } from '@server/services/media/require-media';
import { requireRecord } from '@server/services/store/records';

type MailRequest = z.output<(typeof assistantActions)['mail.send']>;

async function findFiles(context: PlanContext, documentIds: string[]) {
  const documents = await Promise.all(
    documentIds.map((id) => requireRecord(context, 'documents', id)),
  );
  const files = documents.map(({ file }) => file);
  if (files.length > 0) requireMedia(context.ports);

  if (files.reduce((sum, file) => sum + file.sizeBytes, 0) <= FILE_MAX_BYTES) return files;
  throw new Refusal(
    'invalid-argument',
    `A mail can carry up to ${formatBytes(FILE_MAX_BYTES)} of documents.`,
  );
}

export async function planMail(
  context: PlanContext,
  { collection, id, subject, body, documentIds }: MailRequest,
): Promise<Plan> {
  const { name, email } = await requireRecord(context, collection, id);
  if (!email) throw new Refusal('failed-precondition', `${name} has no email address yet.`);
  const files = await findFiles(context, documentIds);

  return {
    title: `Email ${name}`,
    target: { collection, id },
    mail: {
      to: email,
      subject,
      body,
      attachmentNames: files.map((file) => file.name),
      loadAttachments: () =>
        Promise.all(
          files.map(async (file) => ({
            ...file,
            bytes: await readWholeFile(context.ports, file),
          })),
        ),
    },
  };
}
