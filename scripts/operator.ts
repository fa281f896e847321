import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { parseOrRefuse } from '@domain/contracts/errors';
import { GRANT_MAX_CREDITS } from '@domain/limits/people';
import { emailField, idField } from '@domain/schemas/fields';

import { describeStudio, describeStudiosOf, grantCredits, setMailAllowed } from './operator-tasks';

const USAGE = `Usage: npm run operator -- <command>

  find <email>                             list a user's studios
  show <studio ID>
  grant <studio ID> <credits> [reference]  a repeated reference grants nothing
  allow-mail <studio ID>                   let the studio mail its clients
  block-mail <studio ID>

Set GOOGLE_CLOUD_PROJECT, and either GOOGLE_APPLICATION_CREDENTIALS (a credentials file)
or FIRESTORE_EMULATOR_HOST. See docs/using/team.md.`;

/** The SDK retries an unreachable Firestore for many minutes. */
const GIVE_UP_MS = 60_000;

const CREDITS_MESSAGE = `Grant a whole number of credits, from 1 to ${GRANT_MAX_CREDITS}`;
const creditsField = z
  .int(CREDITS_MESSAGE)
  .min(1, CREDITS_MESSAGE)
  .max(GRANT_MAX_CREDITS, CREDITS_MESSAGE);

function readTask([command, subject, ...rest]: string[]) {
  if (!subject || rest.length > (command === 'grant' ? 2 : 0)) throw new Error(USAGE);
  if (command === 'find') {
    const email = parseOrRefuse(emailField, subject).toLowerCase();
    return () => describeStudiosOf(email);
  }

  const studioId = parseOrRefuse(idField, subject);
  if (command === 'show') return () => describeStudio(studioId);
  if (command === 'allow-mail') return () => setMailAllowed(studioId, true);
  if (command === 'block-mail') return () => setMailAllowed(studioId, false);
  if (command !== 'grant') throw new Error(USAGE);

  const credits = parseOrRefuse(creditsField, Number(rest[0]));
  const reference = parseOrRefuse(idField, rest[1] ?? randomUUID());
  return () => grantCredits(studioId, credits, reference);
}

/** Only where the environment says: left alone, the SDK would look for a project and credentials itself. */
function connect({ env } = process) {
  const hasWayIn = env.FIRESTORE_EMULATOR_HOST || env.GOOGLE_APPLICATION_CREDENTIALS;
  if (!env.GOOGLE_CLOUD_PROJECT || !hasWayIn) throw new Error(USAGE);
  env.METADATA_SERVER_DETECTION = 'none';
  initializeApp({ projectId: env.GOOGLE_CLOUD_PROJECT });
}

function fail(message: string) {
  console.error(message);
  process.exit(1);
}

async function run() {
  const task = readTask(process.argv.slice(2));
  connect();
  setTimeout(
    fail,
    GIVE_UP_MS,
    'Firestore did not answer. Check with `show` before you repeat a grant.',
  ).unref();
  console.log(await task());
}

run().catch((error: Error) => fail(error.message));
