import { Screen } from '@/components/layout/screen';
import { SentInvites } from '@/components/people/sent-invites';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { compareText } from '@domain/queries/search';
import { joinFacts } from '@domain/rules/words';

export function MembersScreen() {
  const { me, isStudioOwner } = useStudio();
  const go = useGo();
  const members = useRecords('members')
    .filter((member) => member.active)
    .sort((a, b) => compareText(a.name, b.name));

  return (
    <Screen
      title="Members"
      backTo="settings"
      actions={
        isStudioOwner && (
          <IconButton
            isSolid
            icon="add"
            label="Invite a colleague"
            onPress={() => go.to('settings/members/invite')}
          />
        )
      }
    >
      <RowGroup>
        {members.map(({ id, name, email, role }) => (
          <GroupRow
            key={id}
            leading={<Avatar name={name} />}
            title={id === me.id ? `${name} (you)` : name}
            caption={joinFacts(role === 'owner' && 'Owner', email)}
            onPress={() => go.to(`settings/members/${id}`)}
          />
        ))}
      </RowGroup>
      {isStudioOwner && <SentInvites />}
    </Screen>
  );
}
