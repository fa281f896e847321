import { Pressable, View } from 'react-native';

import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { formatNearDay } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { SiteNote } from '@domain/schemas/projects';

type NoteCardProps = { note: SiteNote };

export function NoteCard({ note }: NoteCardProps) {
  const { today } = useStudio();
  const owner = useRecord('members', note.ownerId);
  const go = useGo();

  return (
    <Pressable
      role="button"
      onPress={() => go.toRecord('notes', note.id)}
      className="gap-2 rounded-2xl border border-hairline bg-card p-4 active:opacity-70"
    >
      <Text variant="eyebrow" numberOfLines={1}>
        {joinFacts(formatNearDay(note.day, today), owner?.name)}
      </Text>
      <Text numberOfLines={4}>{note.text}</Text>
      {note.photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {note.photos.map(({ path, name }) => (
            <StoredImage key={path} path={path} alt={name} className="size-20 rounded-xl" />
          ))}
        </View>
      )}
    </Pressable>
  );
}
