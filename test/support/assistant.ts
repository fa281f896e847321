import { mediaPath } from '@domain/contracts/paths';
import type { Studio } from '@domain/schemas/studio';
import type { Ports } from '@server/ports/ports';
import { openDirectChat } from '@test/support/direct-chat';
import { createStudio, uniqueEmail, uniqueId } from '@test/support/studio';

/** A small studio whose people can talk to an assistant that runs in this process. */
export async function createAssistantStudio(fields: Partial<Studio> = {}) {
  const studio = await createStudio({ autonomy: 'auto_internal', ...fields });
  const [lead, contact, project, { ports }] = await Promise.all([
    studio.add('leads', { name: 'Tanyard Cottage' }),
    studio.add('contacts', { name: 'June Carver', email: uniqueEmail('june') }),
    studio.add('projects', { name: 'Glebe House' }),
    studio.contextOf(studio.owner),
  ]);

  const chatAs = (person: { id: string }, overrides: Partial<Ports> = {}, otherIds?: string[]) =>
    openDirectChat({ ...ports, ...overrides }, studio.id, person.id, otherIds);

  async function upload(
    person: { id: string },
    name: string,
    mime: string,
    content: string | Uint8Array,
  ) {
    const bytes = Buffer.from(content);
    const path = mediaPath(studio.id, person.id, uniqueId(), name);
    await ports.media?.write(path, bytes, mime);
    return { path, name, mime, sizeBytes: bytes.length };
  }

  return { ...studio, lead, contact, project, ports, chatAs, upload };
}
