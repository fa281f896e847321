import { View } from 'react-native';

import { Chip } from '@/components/ui/chips';
import { classNames } from '@/utils/class-names';

type SuggestionsProps = { prompts: string[]; onSend: (text: string) => void; className?: string };

/** Messages that can be sent with a tap. */
export function Suggestions({ prompts, onSend, className }: SuggestionsProps) {
  if (prompts.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Suggestions"
      className={classNames('w-full flex-row flex-wrap gap-2', className)}
    >
      {[...new Set(prompts)].map((prompt) => (
        <Chip key={prompt} label={prompt} onPress={() => onSend(prompt)} />
      ))}
    </View>
  );
}
