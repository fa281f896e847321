import { View } from 'react-native';

import { ContactList } from '@/components/crm/contact-list';
import { DealList } from '@/components/crm/deal-list';
import { LeadList } from '@/components/crm/lead-list';
import { ListMenu } from '@/components/crm/list-menu';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useCrmList } from '@/hooks/crm/use-crm-list';
import { useGo } from '@/hooks/use-go';
import { optionsOf } from '@/utils/options';
import { specOf } from '@domain/collections';
import { CRM_LISTS } from '@domain/schemas/crm';

const LISTS = { leads: <LeadList />, contacts: <ContactList />, deals: <DealList /> };

export function CrmListScreen() {
  const [list, setList] = useCrmList();
  const go = useGo();

  return (
    <Screen
      title="CRM"
      scrolls={false}
      actions={
        <>
          <ListMenu list={list} />
          <IconButton
            isSolid
            icon="add"
            label={`New ${specOf(list).noun}`}
            onPress={() => go.to(`crm/${list}/new`)}
          />
        </>
      }
    >
      <View className="px-5 pb-2">
        <Segmented label="Lists" options={optionsOf(CRM_LISTS)} value={list} onChange={setList} />
      </View>
      {LISTS[list]}
    </Screen>
  );
}
