import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { CreditEntryRow } from '@/components/people/credit-entry-row';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { approverNames } from '@/stores/action-feedback';
import { studioOwnerIds } from '@domain/rules/approval';
import { CREDIT_COSTS, LOW_BALANCE_CREDITS, voiceCost } from '@domain/rules/credits';
import { countOf } from '@domain/rules/words';

const PRICES = [
  ['Text chat', 'Free'],
  ['Voice minute', voiceCost(60)],
  ['Image', CREDIT_COSTS.image],
  ['Render', CREDIT_COSTS.render],
  ['Video', CREDIT_COSTS.video],
  ['3D world', CREDIT_COSTS.world3d],
] as const;

function Balance() {
  const { studio, isStudioOwner } = useStudio();
  const owners = approverNames(studioOwnerIds(useRecords('members')));

  return (
    <View className="gap-5">
      {/* Nothing else in the list takes focus, and a keyboard needs that to scroll it. */}
      <Card role="group" aria-label="Balance and prices" tabIndex={0}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="figure">{countOf(studio.creditBalance, 'credit')}</Text>
          {studio.creditBalance < LOW_BALANCE_CREDITS && <Tag label="Running low" accent="red" />}
        </View>
        <Text tone="soft" selectable>
          {isStudioOwner
            ? `For more, ask your Lintel operator and give the studio ID “${studio.id}”.`
            : `For more, ask ${owners}, who can get them from your Lintel operator.`}
        </Text>
        <View className="flex-row flex-wrap gap-y-3 border-t border-hairline pt-3">
          {PRICES.map(([item, price]) => (
            <View key={item} className="w-1/3 pr-2">
              <Text variant="title">{price}</Text>
              <Text variant="caption">{item}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Text role="heading" aria-level={2} variant="eyebrow" tone="lavender">
        History
      </Text>
    </View>
  );
}

export function CreditsScreen() {
  const { records, load, loadMore } = usePagedRecords('creditEntries');
  return (
    <Screen title="Credits" backTo="settings" scrolls={false}>
      <RecordList
        records={records}
        load={load}
        onEndReached={loadMore}
        header={<Balance />}
        renderRow={(entry) => <CreditEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="diamond-outline"
            message="Every grant, charge and refund is listed here."
          />
        }
      />
    </Screen>
  );
}
