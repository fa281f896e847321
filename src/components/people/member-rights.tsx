import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ROLE_CAPTIONS } from '@/constants/roles';
import { useRecords } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { isLastOwner } from '@domain/rules/membership';
import { sentenceCase } from '@domain/rules/words';
import { type Member, type Role, ROLES } from '@domain/schemas/studio';

const CONSEQUENCES: Record<Role, string> = {
  owner: 'An owner sees all finance, and can remove any member or delete the studio.',
  member:
    'This ends access to finance and to conversations that hold it, and revokes any invites sent as an owner.',
};

type MemberRightsProps = { member: Member };

/** A studio owner's controls for someone's role and right to send mail. */
export function MemberRights({ member }: MemberRightsProps) {
  const userId = member.id;
  const isOnlyOwner = isLastOwner(useRecords('members'), userId);
  const savingMail = useTask((maySendMail: boolean) =>
    call('setMaySendMail', { userId, maySendMail }),
  );
  const savingRole = useTask(async (role: Role) => {
    const question = {
      title: `Make ${member.name} a studio ${role}?`,
      message: CONSEQUENCES[role],
      confirmLabel: `Make ${role}`,
    };
    if (role !== member.role && (await askToConfirm(question)))
      await call('setRole', { userId, role });
  });

  return (
    <>
      <Section title="Role">
        <RowGroup>
          {ROLES.map((role) => (
            <ChoiceRow
              key={role}
              kind="radio"
              title={sentenceCase(role)}
              caption={ROLE_CAPTIONS[role]}
              isOn={member.role === role}
              isDisabled={isOnlyOwner && role !== 'owner'}
              onChange={() => savingRole.run(role)}
            />
          ))}
        </RowGroup>
        {isOnlyOwner && (
          <Text variant="caption">
            A studio needs an owner. To step down, first make someone else one.
          </Text>
        )}
      </Section>
      {member.role === 'member' && (
        <RowGroup>
          <ChoiceRow
            kind="switch"
            icon="paper-plane-outline"
            title="May send mail"
            caption="Approves their own mail to clients, without waiting for an owner."
            isOn={member.maySendMail}
            onChange={savingMail.run}
          />
        </RowGroup>
      )}
    </>
  );
}
