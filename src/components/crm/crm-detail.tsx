import type { ReactNode } from 'react';

import { AskAboutButton } from '@/components/assistant/ask-about-button';
import { SentMails } from '@/components/mail/sent-mails';
import { Ownership } from '@/components/records/ownership';
import { RecordScreen } from '@/components/records/record-screen';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { type RecordOf, titleOf } from '@domain/collections';
import type { CrmList } from '@domain/schemas/crm';

const MENTION_TYPES = { leads: 'lead', contacts: 'client', deals: 'deal' } as const;

type CrmDetailProps = {
  list: CrmList;
  record: RecordOf<CrmList>;
  /** What else a delete touches. */
  consequence?: string;
  children: ReactNode;
};

/** What surrounds a lead, a contact or a deal. */
export function CrmDetail({ list, record, consequence, children }: CrmDetailProps) {
  const go = useGo();
  const isWide = useIsWide();
  // Beside the list, going back could open a record of another list and so switch to that one.
  const onDeleted = () => (isWide ? go.replace('crm') : go.back('crm'));
  const title = titleOf(list, record);

  return (
    <RecordScreen
      collection={list}
      record={record}
      title={title}
      backTo="crm"
      consequence={consequence}
      onDeleted={onDeleted}
      actions={
        <AskAboutButton mention={{ type: MENTION_TYPES[list], id: record.id, label: title }} />
      }
    >
      {children}
      {list !== 'deals' && <SentMails recordId={record.id} />}
      <Ownership collection={list} record={record} />
    </RecordScreen>
  );
}
