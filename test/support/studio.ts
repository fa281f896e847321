import { randomUUID } from 'node:crypto';

import { createLocalPorts } from '@dev/functions/local-ports';
import { addPerson, addStudio, type Person } from '@dev/seed/studio-writer';
import { functionUrl } from '@dev/stack/emulators';
import type { CollectionName } from '@domain/collections';
import { studioPath } from '@domain/contracts/paths';
import type { Studio } from '@domain/schemas/studio';
import type { Ports } from '@server/ports/ports';
import { findRecord, listRecords } from '@server/services/store/records';
import { loadStudio, loadStudioContext } from '@server/services/studio/context';
import { ports, postJson } from '@test/support/backend';

export const uniqueId = () => randomUUID().replaceAll('-', '').slice(0, 20);

/** All tests share one inbox and one Auth emulator. */
export const uniqueEmail = (name = 'person') => `${name}.${uniqueId().slice(0, 8)}@test.example`;

/** Calls the emulated function as the app does. A refusal is thrown with its `status`. */
export async function callApi(
  token: string | undefined,
  studioId: string | null,
  name: string,
  input: unknown = {},
) {
  const { result, error } = await postJson(
    functionUrl(ports, 'api'),
    { data: { name, studioId, input } },
    token,
  );
  if (error) throw Object.assign(new Error(error.message), { status: error.status });
  return result;
}

export async function idTokenOf({
  email,
  password,
}: Pick<Person, 'email' | 'password'>): Promise<string> {
  const url = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=local`;
  return (await postJson(url, { email, password, returnSecureToken: true })).idToken;
}

/** A new account, not yet a member, whose calls name `studioId`. */
export async function createPerson(name: string, studioId: string | null = null) {
  const person = await addPerson({
    id: uniqueId(),
    name,
    email: uniqueEmail(),
    password: 'correct horse',
  });
  const token = await idTokenOf(person);
  const call = (callName: string, input?: unknown) => callApi(token, studioId, callName, input);
  const act = (kind: string, payload: unknown) =>
    call('runAction', { requestId: uniqueId(), kind, payload });
  return { ...person, token, call, act };
}

/** An empty studio of its own, with the owner Olive Hart and the member Milo Grant. */
export async function createStudio(fields: Partial<Studio> = {}) {
  const id = uniqueId();
  const [owner, member] = await Promise.all([
    createPerson('Olive Hart', id),
    createPerson('Milo Grant', id),
  ]);
  const writer = await addStudio(
    { id, name: 'Hart Architects', creditBalance: 100, ...fields },
    owner.id,
  );
  await Promise.all([
    writer.join(owner, { role: 'owner' }),
    writer.join(member),
    writer.add('creditEntries', {
      delta: writer.studio.creditBalance,
      reason: 'Opening balance',
      refId: '',
      userId: null,
    }),
  ]);

  return {
    ...writer,
    id,
    owner,
    member,
    path: (route = '') => studioPath(id, route),
    get: <N extends CollectionName>(name: N, recordId: string) =>
      findRecord(writer, name, recordId),
    list: <N extends CollectionName>(name: N) => listRecords(writer, name),
    reload: async () => (await loadStudio(id)).studio,
    /** For running a service in this process, with other ports: a clock, or an engine that fails. */
    contextOf: (person: { id: string }, overrides: Partial<Ports> = {}) =>
      loadStudioContext({ ...createLocalPorts(process.env), ...overrides }, id, person.id),
  };
}

export type TestStudio = Awaited<ReturnType<typeof createStudio>>;
