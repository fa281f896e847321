import { z } from 'zod';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/use-records';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { useStudio } from '@/hooks/use-studio';
import { updateOwnRecord } from '@/stores/record-writes';
import type { Conversation } from '@domain/schemas/conversations';
import { titleField } from '@domain/schemas/fields';

const renameSchema = z.object({ title: titleField });

type RenameFormProps = { conversation: Conversation; onClose: () => void };

function RenameForm({ conversation: { id, title }, onClose }: RenameFormProps) {
  const { control, saving } = useSheetForm({
    name: `conversations/${id}`,
    schema: renameSchema,
    initialValues: { title },
    errorField: 'title',
    save: (fields) => updateOwnRecord('conversations', id, fields).then(onClose),
  });

  return (
    <>
      <FormText control={control} name="title" label="Title" onSubmitEditing={() => saving.run()} />
      <Button look="outline" label="Rename" onPress={saving.run} isBusy={saving.isBusy} />
    </>
  );
}

type ConversationSheetProps = RenameFormProps & { onQuit: () => void };

export function ConversationSheet({ conversation, onClose, onQuit }: ConversationSheetProps) {
  const { me } = useStudio();
  const { createdBy, participantIds, ownersOnly } = conversation;
  const people = useRecords('members').filter(
    ({ id, active }) => active && participantIds.includes(id),
  );
  const isCreator = createdBy === me.id;

  return (
    <Sheet title="Conversation" onClose={onClose}>
      {isCreator && <RenameForm conversation={conversation} onClose={onClose} />}
      <Section title="Who can read it">
        <RowGroup>
          {people.map(({ id, name }) => (
            <GroupRow
              key={id}
              title={name}
              caption={id === createdBy ? 'Started it' : undefined}
              leading={<Avatar name={name} />}
            />
          ))}
        </RowGroup>
        <Text variant="caption">
          {ownersOnly
            ? 'It holds finance figures, so only studio owners can join.'
            : 'Mention a colleague with @ to add them.'}
        </Text>
      </Section>
      <Button
        look="danger"
        label={isCreator ? 'Delete conversation' : 'Leave conversation'}
        onPress={() => {
          onClose();
          onQuit();
        }}
      />
    </Sheet>
  );
}
