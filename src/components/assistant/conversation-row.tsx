import { RowCard } from '@/components/ui/row-card';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { draftKey, readDraft, useDraftStore } from '@/stores/assistant/draft-store';
import { formatMoment } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { Conversation } from '@domain/schemas/conversations';

type ConversationRowProps = { conversation: Conversation; isSelected: boolean };

export function ConversationRow({ conversation, isSelected }: ConversationRowProps) {
  const { studio, today } = useStudio();
  const go = useGo();
  const { id, title, participantIds, lastMessagePreview, lastMessageAt, createdAt } = conversation;
  const hasDraft = useDraftStore(
    (drafts) => readDraft(draftKey(studio.id, id), drafts).text !== '',
  );
  const isShared = participantIds.length > 1;

  return (
    <RowCard
      icon={isShared ? 'people-outline' : 'chatbubble-outline'}
      accent={isShared ? 'teal' : 'lavender'}
      eyebrow={joinFacts(
        formatMoment(studio.timeZone, lastMessageAt || createdAt, today),
        isShared && 'Shared',
        hasDraft && !isSelected && 'Draft',
      )}
      title={title}
      caption={lastMessagePreview}
      isSelected={isSelected}
      onPress={() => go.toRecord('conversations', id)}
    />
  );
}
