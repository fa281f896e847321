import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/layout/form-screen';
import { FormChips, FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { ROLE_CAPTIONS } from '@/constants/roles';
import { useMailProblem } from '@/hooks/use-mail-problem';
import { useScreenForm } from '@/hooks/use-screen-form';
import { sendInvite } from '@/stores/send-invite';
import { optionsOf } from '@/utils/options';
import { INVITE_VALID_DAYS } from '@domain/limits/people';
import { inviteFields } from '@domain/schemas/invite';

export function InviteScreen() {
  const { form, editor } = useScreenForm({
    name: 'invite',
    schema: inviteFields,
    initialValues: { email: '', role: 'member' },
    backTo: 'settings/members',
    save: sendInvite,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const mailProblem = useMailProblem('checkInviteMail');

  return (
    <FormScreen title="Invite a colleague" submitLabel="Send invite" editor={editor}>
      {mailProblem ? <Notice accent="gold" message={mailProblem} /> : null}
      <FormText
        control={control}
        name="email"
        label="Email"
        hint={`Only this address can accept, within ${INVITE_VALID_DAYS} days.`}
        kind="email"
        onSubmitEditing={() => editor.saving.run()}
      />
      <FormChips
        control={control}
        name="role"
        label="Role"
        hint={ROLE_CAPTIONS[role]}
        options={optionsOf(['member', 'owner'])}
      />
    </FormScreen>
  );
}
