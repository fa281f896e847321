import type { Request, RequestHandler } from 'express';
import { getAuth } from 'firebase-admin/auth';

import { isOwnMediaPath } from '@domain/contracts/paths';
import { findRecord } from '@server/services/store/records';

export function refusal(status: number, message: string) {
  return Object.assign(new Error(message), { status });
}

export function pathOf(request: Request) {
  return request.path.replace(/^\/\w+\//, '');
}

/** Passes an active member of the file's studio, who may read any of its files and write their own. */
export const requireMember: RequestHandler = async (request, _response, next) => {
  const token = await getAuth()
    .verifyIdToken(request.get('authorization')?.replace('Bearer ', '') ?? '')
    .catch(() => null);
  if (!token) throw refusal(401, 'Sign in first.');

  const path = pathOf(request);
  const [, studioId = '', uploaderId = ''] = /^studios\/([\w-]+)\/([\w-]+)\//.exec(path) ?? [];
  if (!studioId || !isOwnMediaPath(path, studioId, uploaderId))
    throw refusal(400, 'That is not the path of a file.');

  const member = await findRecord({ studio: { id: studioId } }, 'members', token.uid);
  if (!member?.active) throw refusal(403, 'You are not a member of this studio.');
  if (request.method !== 'GET' && uploaderId !== token.uid)
    throw refusal(403, 'That file is not yours.');
  next();
};
