import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useMentionMatches } from '@/hooks/assistant/use-mention-matches';
import type { Mention } from '@domain/schemas/conversations';

type MentionSheetProps = {
  search: string;
  onSearch: (search: string) => void;
  onPick: (mention: Mention) => void;
  onClose: () => void;
};

export function MentionSheet({ search, onSearch, onPick, onClose }: MentionSheetProps) {
  const groups = useMentionMatches(search);

  function pick(mention: Mention | undefined) {
    if (mention) onPick(mention);
    onClose();
  }

  return (
    <Sheet isTall title="Mention" onClose={onClose}>
      <TextField
        autoFocus
        label="Search colleagues, projects and clients"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={search}
        onChangeText={onSearch}
        onSubmitEditing={() => pick(groups[0]?.matches[0]?.mention)}
      />
      {groups.length === 0 && <Text tone="soft">Nothing matches that search.</Text>}
      {groups.map(({ heading, icon, matches, restCount }) => (
        <Section key={heading} title={heading}>
          <RowGroup>
            {matches.map(({ mention, caption }) => (
              <GroupRow
                key={mention.id}
                icon={icon}
                title={mention.label}
                caption={caption}
                onPress={() => pick(mention)}
              />
            ))}
          </RowGroup>
          {restCount > 0 && <Text variant="caption">Search to find the other {restCount}.</Text>}
        </Section>
      ))}
    </Sheet>
  );
}
