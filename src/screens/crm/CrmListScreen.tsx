import { useState } from 'react';
import { View } from 'react-native';

import { LeadRow } from '@/components/crm/lead-row';
import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useGo } from '@/hooks/use-go';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { findLeads } from '@domain/queries/leads';

export function CrmListScreen() {
  const [search, setSearch] = useState('');
  const leads = useRecords('leads');
  const load = useLoadState('leads');
  const selectedId = useStudioRoute()[2];
  const go = useGo();
  const addLead = () => go.to('crm/leads/new');

  return (
    <Screen
      title="CRM"
      scrolls={false}
      actions={<IconButton isSolid icon="add" label="New lead" onPress={addLead} />}
    >
      <View className="px-5 pb-2">
        <SearchField label="Search leads" value={search} onChange={setSearch} />
      </View>
      <RecordList
        records={findLeads(leads, { search })}
        load={load}
        renderRow={(lead) => <LeadRow lead={lead} isSelected={lead.id === selectedId} />}
        empty={
          leads.length > 0 ? (
            <EmptyState icon="search-outline" message="No lead matches that search." />
          ) : (
            <EmptyState icon="flash-outline" message="No leads yet. Add an enquiry as it comes in.">
              <Button icon="add" label="Add lead" onPress={addLead} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
