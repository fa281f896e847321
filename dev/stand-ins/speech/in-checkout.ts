import { resolve } from 'node:path';

/** The functions bundle runs from another folder, so files are found from the checkout's root. */
export function inCheckout(path: string) {
  return resolve(process.env.LINTEL_ROOT ?? '', path);
}
