import type { assistantActions } from '@domain/contracts/assistant';
import type { ActionKinds } from '@server/services/actions/kind';
import { planMail } from '@server/services/assistant/mail/plan-mail';

export const assistantKinds: ActionKinds<typeof assistantActions> = {
  'mail.send': { external: true, reversible: false, askers: 'members', plan: planMail },
};
