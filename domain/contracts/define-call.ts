import type { z } from 'zod';

/** `user` needs only a sign-in; the others need an active membership of the studio in the request. */
type CallAccess = 'user' | 'member' | 'owner';

export type CallContract = { access: CallAccess; input: z.ZodType; output?: unknown };

/** A file small enough to travel as a call's answer. */
export type FileInCall = { name: string; mime: string; base64: string };

/** `defineCall<Answer>()('member', inputSchema)`. */
export function defineCall<Output = void>() {
  return <Access extends CallAccess, Input extends z.ZodType>(access: Access, input: Input) =>
    ({ access, input }) as { access: Access; input: Input; output: Output };
}
