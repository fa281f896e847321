import { type Href, router } from 'expo-router';

import { ExportStudioRow } from '@/components/archive/export-studio-row';
import { SettingsLink } from '@/components/people/settings-link';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useStudio } from '@/hooks/use-studio';
import { studioPath } from '@domain/contracts/paths';

export function StudioSettings() {
  const { studio, isStudioOwner } = useStudio();
  const memberCount = useRecordOptions('members').length;
  // These open in other sections, so Back must lead here even when a setting is open beside the list.
  const visit = (route: string) => () => router.push(studioPath(studio.id, route) as Href);

  return (
    <Section title="Studio">
      <RowGroup>
        <SettingsLink
          page="details"
          icon="business-outline"
          title="Studio details"
          caption={studio.name}
        />
        <SettingsLink
          page="members"
          icon="people-outline"
          title="Members"
          trailing={<Text tone="soft">{memberCount}</Text>}
        />
        <SettingsLink
          page="credits"
          icon="diamond-outline"
          title="Credits"
          trailing={<Text tone="soft">{studio.creditBalance.toLocaleString('en')}</Text>}
        />
        {isStudioOwner && (
          <GroupRow
            icon="color-palette-outline"
            title="Studio style"
            onPress={visit('marketing/style')}
          />
        )}
        {isStudioOwner && (
          <GroupRow
            icon="receipt-outline"
            title="Billing and rates"
            onPress={visit('management/billing')}
          />
        )}
        <GroupRow
          icon="arrow-redo-outline"
          title="Hand over records"
          onPress={visit('crm/hand-over')}
        />
        {isStudioOwner && <ExportStudioRow />}
        <GroupRow
          icon="swap-horizontal-outline"
          title="Switch studio"
          caption="Or create one, or accept an invite"
          onPress={() => router.replace('/studios')}
        />
      </RowGroup>
    </Section>
  );
}
