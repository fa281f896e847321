import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { sendInvite } from '@/stores/send-invite';
import { call } from '@/stores/server-calls';
import { dayIn, formatDay } from '@domain/rules/dates';
import { isInviteOpen } from '@domain/rules/membership';
import { joinFacts, sentenceCase } from '@domain/rules/words';
import type { Invite } from '@domain/schemas/invite';

type SentInviteProps = { invite: Invite; nowMs: number };

function SentInvite({ invite, nowMs }: SentInviteProps) {
  const { studio } = useStudio();
  const isOpen = isInviteOpen(invite, nowMs);
  const lastDay = formatDay(dayIn(studio.timeZone, invite.expiresAt));
  const sending = useTask(() => sendInvite(invite));
  const revoking = useTask(async () => {
    await call('revokeInvite', { inviteId: invite.id });
    showToast('Invite revoked');
  });

  return (
    <Card role="group" aria-label={`Invite for ${invite.email}`}>
      <View>
        <Text variant="title">{invite.email}</Text>
        <Text variant="caption" tone={isOpen ? 'soft' : 'red'}>
          {joinFacts(sentenceCase(invite.role), `${isOpen ? 'Expires' : 'Expired'} ${lastDay}`)}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          look="outline"
          label="Revoke"
          onPress={revoking.run}
          isBusy={revoking.isBusy}
          className="flex-1"
        />
        <Button
          look="outline"
          label="Send again"
          onPress={sending.run}
          isBusy={sending.isBusy}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

export function SentInvites() {
  const { records, load, hasMore, loadMore } = usePagedRecords('invites');
  const go = useGo();
  const nowMs = useNow();

  return (
    <Section title="Invites">
      <Loaded load={load} skeletonRows={1}>
        {records.map((invite) => (
          <SentInvite key={invite.id} invite={invite} nowMs={nowMs} />
        ))}
        {hasMore && <Button look="text" label="Show older invites" onPress={loadMore} />}
        {records.length === 0 && (
          <EmptyState icon="mail-outline" message="No invites are waiting.">
            <Button label="Invite by email" onPress={() => go.to('settings/members/invite')} />
          </EmptyState>
        )}
      </Loaded>
    </Section>
  );
}
