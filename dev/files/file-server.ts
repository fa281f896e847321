import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import express, { type ErrorRequestHandler, type RequestHandler } from 'express';

import { createDiskMedia, locateFile } from '@dev/files/disk-media';
import { pathOf, refusal, requireMember } from '@dev/files/file-access';
import { FILE_MAX_BYTES } from '@domain/limits';
import { isShownInBrowser } from '@domain/rules/files';
import { formatBytes } from '@domain/rules/words';

const HOUR_MS = 3_600_000;
const LINK_LIFE_HOURS = 12;

const allowBrowsers: RequestHandler = (request, response, next) => {
  response.set({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': 'GET, PUT, DELETE',
    'access-control-allow-headers': 'authorization, content-type',
    'x-content-type-options': 'nosniff',
  });
  if (request.method === 'OPTIONS') response.end();
  else next();
};

const readBody = express.raw({ type: () => true, limit: FILE_MAX_BYTES });

const answerError: ErrorRequestHandler = (
  { status = 500, message }: Error & { status?: number },
  _request,
  response,
  _next,
) => {
  const error = status === 413 ? `A file can be up to ${formatBytes(FILE_MAX_BYTES)}.` : message;
  if (!response.headersSent) response.status(status).json({ error });
};

export function createFileServer(root: string, now = Date.now) {
  const media = createDiskMedia(root);
  const secret = randomBytes(32);

  // Expiry is by the hour, so that a file keeps its link and the browser can cache it.
  function linkTo(path: string, untilHour = Math.ceil(now() / HOUR_MS) + LINK_LIFE_HOURS) {
    const proof = createHmac('sha256', secret).update(`${untilHour}/${path}`).digest('hex');
    return `/files/${path}?until=${untilHour}&proof=${proof}`;
  }

  function requireFile(path: string) {
    const located = locateFile(root, path);
    if (!existsSync(located.mimeFile)) throw refusal(404, 'That file is no longer there.');
    return located;
  }

  return express()
    .use(allowBrowsers)
    .put('/files/*path', requireMember, readBody, async (request, response) => {
      const path = pathOf(request);
      // What was approved or attached must not change under its path.
      if (existsSync(locateFile(root, path).file))
        throw refusal(409, 'There is already a file at that path.');

      const bytes: Buffer = request.body ?? Buffer.alloc(0);
      await media.write(path, bytes, request.get('content-type') ?? 'application/octet-stream');
      response.json({ link: linkTo(path), sizeBytes: bytes.length });
    })
    .delete('/files/*path', requireMember, async (request, response) => {
      await media.remove(pathOf(request));
      response.json({ link: '' });
    })
    .get('/links/*path', requireMember, (request, response) => {
      requireFile(pathOf(request));
      response.json({ link: linkTo(pathOf(request)) });
    })
    .get('/files/*path', async (request, response) => {
      const untilHour = Number(request.query.until);
      const isValid =
        untilHour * HOUR_MS > now() && request.originalUrl === linkTo(pathOf(request), untilHour);
      if (!isValid) throw refusal(403, 'That link has expired.');

      const { file, mimeFile } = requireFile(pathOf(request));
      const mime = await readFile(mimeFile, 'utf8');
      response.set({
        'content-type': mime,
        'content-disposition': isShownInBrowser(mime) ? 'inline' : 'attachment',
      });
      response.sendFile(file, { dotfiles: 'allow', maxAge: HOUR_MS });
    })
    .use(answerError);
}
