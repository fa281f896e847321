import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import express, { type ErrorRequestHandler, type Request } from 'express';
import { getAuth } from 'firebase-admin/auth';

import { createDiskMedia, locateFile } from '@dev/files/disk-media';
import { isOwnMediaPath } from '@domain/contracts/paths';
import { FILE_MAX_BYTES } from '@domain/limits';
import { findRecord } from '@server/services/store/records';

const HOUR_MS = 3_600_000;
const LINK_LIFE_HOURS = 12;
/** Whatever else could run as a page is sent as a download. */
const SHOWN_INLINE = /^(image\/(jpeg|png|webp|gif)|(video|audio)\/[\w-]+|application\/pdf)$/;

function refusal(status: number, message: string) {
  return Object.assign(new Error(message), { status });
}

function pathOf(request: Request) {
  return request.path.replace(/^\/\w+\//, '');
}

/** The file that a request names, once its ID token proves an active member of that file's studio. */
async function authorise(request: Request) {
  const path = pathOf(request);
  const studioId = path.split('/')[1] ?? '';
  const token = await getAuth()
    .verifyIdToken(request.get('authorization')?.replace('Bearer ', '') ?? '')
    .catch(() => null);
  if (!token) throw refusal(401, 'Sign in first.');

  const member = await findRecord({ studio: { id: studioId } }, 'members', token.uid);
  if (!member?.active) throw refusal(403, 'You are not a member of this studio.');
  if (request.method !== 'GET' && !isOwnMediaPath(path, studioId, token.uid))
    throw refusal(403, 'That file is not yours.');
  return path;
}

const answerError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  response,
  _next,
) => {
  if (!response.headersSent) response.status(error.status ?? 400).json({ error: error.message });
};

export function createFileServer(root: string) {
  const media = createDiskMedia(root);
  const secret = randomBytes(32);

  // Expiry is by the hour, so that a file keeps its link and the browser can cache it.
  function linkTo(path: string, untilHour = Math.ceil(Date.now() / HOUR_MS) + LINK_LIFE_HOURS) {
    return `/files/${path}?until=${untilHour}&proof=${createHmac('sha256', secret).update(`${untilHour}/${path}`).digest('hex')}`;
  }

  function requireFile(path: string) {
    const located = locateFile(root, path);
    if (!existsSync(located.mimeFile)) throw refusal(404, 'That file is no longer there.');
    return located;
  }

  return express()
    .use((request, response, next) => {
      response.set({
        'access-control-allow-origin': '*',
        'access-control-allow-methods': 'GET, PUT, DELETE',
        'access-control-allow-headers': 'authorization, content-type',
        'x-content-type-options': 'nosniff',
      });
      if (request.method === 'OPTIONS') response.end();
      else next();
    })
    .put(
      '/files/*path',
      express.raw({ type: () => true, limit: FILE_MAX_BYTES }),
      async (request, response) => {
        const path = await authorise(request);
        // What was approved or attached must not change under its path.
        if (existsSync(locateFile(root, path).file))
          throw refusal(409, 'There is already a file at that path.');
        await media.write(
          path,
          request.body ?? Buffer.alloc(0),
          request.get('content-type') ?? 'application/octet-stream',
        );
        response.json({ link: linkTo(path) });
      },
    )
    .delete('/files/*path', async (request, response) => {
      await media.remove(await authorise(request));
      response.json({ link: '' });
    })
    .get('/links/*path', async (request, response) => {
      const path = await authorise(request);
      requireFile(path);
      response.json({ link: linkTo(path) });
    })
    .get('/files/*path', async (request, response) => {
      const untilHour = Number(request.query.until);
      const isValid =
        untilHour * HOUR_MS > Date.now() &&
        request.originalUrl === linkTo(pathOf(request), untilHour);
      if (!isValid) throw refusal(403, 'That link has expired.');

      const { file, mimeFile } = requireFile(pathOf(request));
      const mime = await readFile(mimeFile, 'utf8');
      response.set({
        'content-type': mime,
        'content-disposition': SHOWN_INLINE.test(mime) ? 'inline' : 'attachment',
      });
      response.sendFile(file, { dotfiles: 'allow', maxAge: HOUR_MS });
    })
    .use(answerError);
}
