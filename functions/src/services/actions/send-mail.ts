import { error as logError } from 'firebase-functions/logger';

import { Refusal, withOutcome } from '@domain/contracts/errors';
import { MAILS_PER_STUDIO_PER_DAY } from '@domain/limits';
import type { Plan } from '@server/services/actions/kind';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';

export function requireMailer({ ports, studio }: StudioContext) {
  if (!ports.mailer)
    throw new Refusal('failed-precondition', 'Mail is not set up. Ask your Lintel operator.');
  if (!studio.mailAllowed && !ports.allStudiosMayMail) {
    throw new Refusal(
      'failed-precondition',
      'This studio cannot mail clients yet. Ask your Lintel operator to allow it.',
    );
  }
  return ports.mailer;
}

/** Sends a mail that has been claimed, in the name of `me`, and returns how its action ends. */
export async function sendClaimedMail(context: StudioContext, mail: NonNullable<Plan['mail']>) {
  const { me, studio } = context;
  let failure = 'The mail could not be prepared. Nothing was sent.';
  try {
    await spendAllowance(context, {
      key: 'mail',
      max: MAILS_PER_STUDIO_PER_DAY,
      per: 'day',
      refusal: `The studio has sent its ${MAILS_PER_STUDIO_PER_DAY} mails for today. Nothing was sent.`,
    });
    const attachments = await mail.loadAttachments?.().catch((error: unknown) => {
      throw withOutcome(error, 'Nothing was sent.');
    });

    failure =
      'The mail server did not confirm. The mail may have been sent, so Lintel will not send it again.';
    await requireMailer(context).send({
      to: mail.to,
      subject: mail.subject,
      text: mail.body,
      senderName: `${me.name}, ${studio.name}`,
      replyTo: me.email,
      attachments,
    });
    return { state: 'executed' as const, error: null };
  } catch (error) {
    if (error instanceof Refusal) return { state: 'failed' as const, error: error.message };
    logError('Sending a mail failed', error);
    return { state: 'failed' as const, error: failure };
  }
}
