import { ActionPreview } from '@/components/actions/action-preview';
import type { MailPreview } from '@domain/schemas/action';

type MailDraftProps = { mail: MailPreview };

/** The whole mail, exactly as it leaves. */
export function MailDraft({ mail }: MailDraftProps) {
  const parts = {
    To: mail.to,
    Subject: mail.subject,
    Message: mail.body,
    Attached: mail.attachmentNames.join('\n'),
  };
  const rows = Object.entries(parts).flatMap(([label, after]) =>
    after ? [{ label, before: null, after }] : [],
  );
  return <ActionPreview rows={rows} />;
}
