import { expect, test } from 'vitest';

import { createFileServer } from '@dev/files/file-server';
import { mediaPath } from '@domain/contracts/paths';
import { FILE_MAX_BYTES } from '@domain/limits';
import { ports } from '@test/support/backend';
import { serve } from '@test/support/serve';
import { createPerson, createStudio, uniqueId } from '@test/support/studio';

const [studio, leaver] = await Promise.all([createStudio(), createPerson('Lee Gone')]);
await studio.join(leaver, { active: false });

const newPath = (person = studio.member) => mediaPath(studio.id, person.id, uniqueId(), 'plan');

function send(
  method,
  route,
  { token = studio.member.token, mime = 'application/pdf', body, origin } = {},
) {
  return fetch((origin ?? `http://127.0.0.1:${ports.files}`) + route, {
    method,
    body,
    headers: { authorization: `Bearer ${token}`, 'content-type': mime },
  });
}

async function upload(options = {}) {
  const path = newPath();
  const { link } = await (await send('PUT', `/files/${path}`, { body: 'plan', ...options })).json();
  return { path, link };
}

test('only an active member gets in', async () => {
  const { path } = await upload();
  const statusFor = async (token) => (await send('GET', `/links/${path}`, { token })).status;

  expect(
    await Promise.all([studio.owner.token, leaver.token, 'nonsense', ''].map(statusFor)),
  ).toEqual([200, 403, 401, 401]);
  expect((await send('PUT', `/files/${newPath(leaver)}`, { token: leaver.token })).status).toBe(
    403,
  );
});

test('a path must name exactly one file', async () => {
  const own = `studios/${studio.id}/${studio.member.id}`;
  for (const path of [
    'plan',
    `${own}/`,
    `${own}/a/`,
    `${own}/a/b/c`,
    `${own}/a/..%2Fb`,
    `${own}/a/b~mime`,
  ])
    for (const method of ['PUT', 'DELETE'])
      expect((await send(method, `/files/${path}`)).status, path).toBe(400);
});

test('a file of 25 MB is taken, and one byte more is not', async () => {
  const put = async (size) =>
    (await send('PUT', `/files/${newPath()}`, { body: Buffer.alloc(size) })).json();
  expect(await put(FILE_MAX_BYTES)).toMatchObject({ sizeBytes: FILE_MAX_BYTES });
  expect(await put(FILE_MAX_BYTES + 1)).toEqual({ error: 'A file can be up to 25 MB.' });
});

test('a link opens only its own file, and only for a time', async () => {
  let nowMs = Date.now();
  const origin = await serve(createFileServer(process.env.LINTEL_MEDIA_DIR, () => nowMs));
  const [one, other] = await Promise.all([upload({ origin }), upload({ origin })]);
  const statusOf = async (link) => (await fetch(origin + link)).status;

  expect(await statusOf(one.link)).toBe(200);
  expect(await statusOf(`/files/${one.path}`)).toBe(403);
  expect(await statusOf(one.link.replace(one.path, other.path))).toBe(403);
  expect(await statusOf(one.link.replace('until=', 'until=9'))).toBe(403);
  nowMs += 14 * 3_600_000;
  expect(await statusOf(one.link)).toBe(403);
});

test.each([
  ['application/pdf', 'inline'],
  ['image/jpeg', 'inline'],
  ['image/svg+xml', 'attachment'],
  ['text/html', 'attachment'],
])('%s is sent as %s', async (mime, disposition) => {
  const { headers } = await send('GET', (await upload({ mime })).link);
  expect(headers.get('content-disposition')).toBe(disposition);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});
