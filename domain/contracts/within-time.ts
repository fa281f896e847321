import { Refusal } from '@domain/contracts/errors';

/** Stops waiting for a request that may never end. The request itself goes on. */
export function withinTime<T>(request: Promise<T>, limitMs: number, message: string) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unavailable', message)), limitMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
