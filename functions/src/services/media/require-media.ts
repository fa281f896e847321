import { Refusal } from '@domain/contracts/errors';
import type { Ports } from '@server/ports/ports';

export function requireMedia({ media }: Ports) {
  if (!media)
    throw new Refusal(
      'failed-precondition',
      'File storage is not set up on the server. Ask your Lintel operator.',
    );
  return media;
}
