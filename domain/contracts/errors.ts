import type { z } from 'zod';

/** Each is also a status code of callable functions, so a refusal crosses a call unchanged. */
type RefusalCode =
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

/** An expected failure, whose message is written for the user. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** A refusal that also says what came of it. Any other error stays as it is. */
export function withOutcome(error: unknown, outcome: string) {
  return error instanceof Refusal ? new Refusal(error.code, `${error.message} ${outcome}`) : error;
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues
    .slice(0, 3)
    .map(({ message, path }) =>
      path.length > 0 ? `${message} (${path.join('.')}).` : `${message}.`,
    );
  throw new Refusal('invalid-argument', problems.join(' '));
}
