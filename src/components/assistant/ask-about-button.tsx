import { IconButton } from '@/components/ui/icon-button';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { changeDraft, draftKey, readDraft } from '@/stores/assistant/draft-store';
import { splitAtMentions } from '@domain/rules/mentions';
import type { Mention } from '@domain/schemas/conversations';

type AskAboutButtonProps = { mention: Mention };

/** Opens a new conversation with the record already mentioned. */
export function AskAboutButton({ mention }: AskAboutButtonProps) {
  const key = draftKey(useStudio().studio.id);
  const go = useGo();

  function ask() {
    const draft = readDraft(key);
    // A leading mention is left from an earlier press. What the user typed after it is kept.
    const [first] = splitAtMentions(draft);
    const typed = draft.text.slice(first?.mention ? first.text.length : 0).trimStart();
    changeDraft(key, {
      text: `@${mention.label} ${typed}`,
      mentions: [mention, ...draft.mentions],
    });
    go.to('assistant/new');
  }

  return (
    <IconButton icon="sparkles-outline" label="Ask about this" tone="lavender" onPress={ask} />
  );
}
