import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { JSDOM, VirtualConsole } from 'jsdom';
import { afterAll, expect, test, vi } from 'vitest';

import { createDeviceMediaStore } from '@dev/client/device-media-store';
import { createServerMediaStore } from '@dev/client/server-media-store';
import { ports } from '@test/support/backend';
import { deviceFolder } from '@test/support/file-system-stand-in';
import { describeMediaStore } from '@test/support/media-store-contract';
import { serve } from '@test/support/serve';
import { createPerson, createStudio, uniqueId } from '@test/support/studio';

vi.mock('expo-file-system', () => import('@test/support/file-system-stand-in'));

const browser = new JSDOM('', {
  url: `http://127.0.0.1:${ports.app}`,
  virtualConsole: new VirtualConsole(),
});
vi.stubGlobal('XMLHttpRequest', browser.window.XMLHttpRequest);

const folder = await mkdtemp(join(tmpdir(), 'devices-'));
afterAll(() => rm(folder, { recursive: true }));
const [studio, outsider] = await Promise.all([createStudio(), createPerson('Otto Side')]);

async function pick(bytes) {
  const url = pathToFileURL(join(folder, uniqueId()));
  await writeFile(url, bytes);
  return url.href;
}

const loadFromDisk = (url) => readFile(new URL(url));

async function loadFromServer(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(response.statusText);
  return Buffer.from(await response.arrayBuffer());
}

function serverStoreOf(person, settings = {}) {
  return createServerMediaStore({
    origin: `http://127.0.0.1:${ports.files}`,
    getIdToken: async () => person.token,
    readBody: async ({ uri }) => new browser.window.Blob([await loadFromDisk(uri)]),
    ...settings,
  });
}

function onOwnDevice(mirror) {
  const documents = join(folder, uniqueId());
  return new Proxy(createDeviceMediaStore(mirror), {
    get:
      (store, method) =>
      (...args) =>
        deviceFolder.run(documents, store[method], ...args),
  });
}

for (const [title, storeOf, load] of [
  ['the file server’s store', serverStoreOf, loadFromServer],
  ['the device’s store', (person) => onOwnDevice(serverStoreOf(person)), loadFromDisk],
]) {
  describeMediaStore(title, {
    studioId: studio.id,
    uploaderId: studio.member.id,
    uploader: storeOf(studio.member),
    colleague: storeOf(studio.owner),
    outsider: storeOf(outsider),
    pick,
    load,
  });
}

test.each([
  ['hangs up', (request) => request.socket.destroy(), 'could not be reached'],
  ['hangs', () => {}, 'stopped answering', 200],
  ['answers nonsense', (_request, response) => response.end('<html>'), 'did not answer properly'],
])(
  'a file server that %s is named as the cause',
  async (_fault, answer, message, silenceMaxMs = 20_000) => {
    const origin = await serve((request, response) => {
      response
        .setHeader('access-control-allow-origin', '*')
        .setHeader('access-control-allow-headers', 'authorization');
      if (request.method === 'OPTIONS') response.end();
      else answer(request, response);
    });
    await expect(
      serverStoreOf(studio.member, { origin, silenceMaxMs }).getUrl('any'),
    ).rejects.toThrow(message);
  },
);

test('a device fetches a broken download again, and then needs no server', async () => {
  let requests = 0;
  const origin = await serve((_request, response) => {
    requests += 1;
    if (requests === 1) response.write('half', () => setTimeout(() => response.destroy(), 50));
    else response.end('half and half');
  });
  const store = onOwnDevice({ getUrl: async () => origin });

  await expect(store.getUrl('plans/a.txt')).rejects.toThrow();
  expect(String(await loadFromDisk(await store.getUrl('plans/a.txt')))).toBe('half and half');
  await store.getUrl('plans/a.txt');
  expect(requests).toBe(2);
});
