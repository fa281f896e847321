import { useNavigation } from 'expo-router';

import { Composer } from '@/components/assistant/composer';
import { Welcome } from '@/components/assistant/welcome';
import { Screen } from '@/components/layout/screen';
import { useSender } from '@/hooks/assistant/use-sender';
import { useGo } from '@/hooks/use-go';

type NewConversationScreenProps = {
  /** True where it is the section's first screen, beside the list. */
  isIndex?: boolean;
};

export function NewConversationScreen({ isIndex }: NewConversationScreenProps) {
  const go = useGo();
  const navigation = useNavigation();
  const sender = useSender(undefined, (id) => {
    // Someone who has moved on meanwhile is not pulled back.
    if (navigation.isFocused()) (isIndex ? go.to : go.replace)(`assistant/${id}`);
  });

  return (
    <Screen title="New conversation" backTo={isIndex ? undefined : 'assistant'} scrolls={false}>
      <Welcome sender={sender} />
      <Composer sender={sender} />
    </Screen>
  );
}
