import { PROJECT_ID } from '@dev/ports';

export type AccountLink = { email: string; requestType: string; oobLink: string };

/** The verification and reset links that Firebase would have mailed, newest first. A used one is gone. */
export async function listAccountLinks() {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (!host) throw new Error('The Auth emulator is not running.');

  const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: AccountLink[] };
  return oobCodes.reverse();
}
