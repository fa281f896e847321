import type { ReactNode } from 'react';

import { AskAboutButton } from '@/components/assistant/ask-about-button';
import { Screen } from '@/components/layout/screen';
import { SentMails } from '@/components/mail/sent-mails';
import { Ownership } from '@/components/records/ownership';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { type RecordOf, specOf, titleOf } from '@domain/collections';
import { sentenceCase } from '@domain/rules/words';
import type { CrmList } from '@domain/schemas/crm';

const MENTION_TYPES = { leads: 'lead', contacts: 'client', deals: 'deal' } as const;

type CrmDetailProps = {
  list: CrmList;
  record: RecordOf<CrmList>;
  /** What else a delete touches. */
  consequence?: string;
  children: ReactNode;
};

/** What surrounds a lead, a contact or a deal: edit, waiting changes, its owner and delete. */
export function CrmDetail({ list, record, consequence, children }: CrmDetailProps) {
  const go = useGo();
  const isWide = useIsWide();
  // Beside the list, going back could open a record of another list and so switch to that one.
  const onDeleted = () => (isWide ? go.replace('crm') : go.back('crm'));
  const deleting = useDeleteRecord(list, record, { consequence, onDeleted });
  const { noun } = specOf(list);
  const title = titleOf(list, record);

  return (
    <Screen
      eyebrow={sentenceCase(noun)}
      title={title}
      backTo="crm"
      actions={
        <>
          <AskAboutButton mention={{ type: MENTION_TYPES[list], id: record.id, label: title }} />
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => go.to(`crm/${list}/${record.id}/edit`)}
          />
        </>
      }
    >
      <WaitingChanges recordId={record.id} />
      {children}
      {list !== 'deals' && <SentMails recordId={record.id} />}
      <Ownership collection={list} record={record} />
      <Button
        look="danger"
        label={`Delete ${noun}`}
        onPress={deleting.run}
        isBusy={deleting.isBusy}
      />
    </Screen>
  );
}
