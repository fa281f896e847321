import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/utils/options';
import { IMPORT_MAX_BYTES, IMPORT_MAX_ROWS } from '@domain/limits/import';
import { countOf, formatBytes } from '@domain/rules/words';
import { CRM_LISTS, type CrmList } from '@domain/schemas/crm';

type ChooseFileProps = { firstList?: string; isBusy: boolean; onChoose: (list: CrmList) => void };

export function ChooseFile({ firstList, isBusy, onChoose }: ChooseFileProps) {
  const [list, setList] = useState(CRM_LISTS.find((name) => name === firstList) ?? 'contacts');

  return (
    <>
      <Field label="The file holds">
        <Chips
          label="The file holds"
          options={optionsOf(CRM_LISTS)}
          value={list}
          onChange={setList}
        />
      </Field>
      <EmptyState
        icon="document-attach-outline"
        message="A CSV, Excel or vCard file from Google, Outlook, your phone, HubSpot or Pipedrive. You see a preview first."
      >
        <Button
          label="Choose a file"
          isBusy={isBusy}
          onPress={() => onChoose(list)}
          className="min-w-40"
        />
        <Text variant="caption" className="text-center">
          Up to {formatBytes(IMPORT_MAX_BYTES)} and {countOf(IMPORT_MAX_ROWS, 'row')}
        </Text>
      </EmptyState>
    </>
  );
}
