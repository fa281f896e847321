import { Screen } from '@/components/layout/screen';
import { DepartureForm } from '@/components/people/departure-form';
import { MemberRights } from '@/components/people/member-rights';
import { RecordGate } from '@/components/records/record-gate';
import { Notice } from '@/components/ui/notice';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import type { Member } from '@domain/schemas/studio';

type MembershipProps = { member: Member };

function Membership({ member }: MembershipProps) {
  const { me, isStudioOwner } = useStudio();
  const go = useGo();

  async function remove(heirId: string) {
    await call('removeMember', { userId: member.id, heirId });
    showToast(`${member.name} was removed`);
    go.back('settings/members');
  }

  return (
    <>
      <RowGroup>
        <GroupRow icon="mail-outline" label="Email" title={member.email} />
      </RowGroup>
      {isStudioOwner && <MemberRights member={member} />}
      {isStudioOwner && member.id !== me.id && (
        <Section title="Remove" accent="red">
          <DepartureForm
            leaverId={member.id}
            defaultHeirId={me.id}
            buttonLabel="Remove from studio"
            question={{
              title: `Remove ${member.name}?`,
              message: 'They lose access at once, and need a new invite to come back.',
              confirmLabel: 'Remove',
            }}
            onDepart={remove}
          />
        </Section>
      )}
    </>
  );
}

type MemberScreenProps = { id: string };

export function MemberScreen({ id }: MemberScreenProps) {
  return (
    <RecordGate collection="members" id={id}>
      {(member) => (
        <Screen
          eyebrow={member.active ? `Studio ${member.role}` : 'Former member'}
          title={member.name}
          backTo="settings/members"
        >
          {member.active ? (
            <Membership member={member} />
          ) : (
            <Notice accent="soft" message={`${member.name} has left the studio.`} />
          )}
        </Screen>
      )}
    </RecordGate>
  );
}
