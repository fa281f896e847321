import { useKeyboard } from '@react-native-community/hooks';
import { View } from 'react-native';

import { MicButton } from '@/components/voice/mic-button';
import { SECTIONS } from '@/constants/sections';
import { useGo } from '@/hooks/use-go';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { sendText } from '@/stores/assistant/send-message';
import type { Transcript } from '@domain/contracts/conversations';
import { CRM_LISTS } from '@domain/schemas/crm';

function isRoot(route: string) {
  return (
    SECTIONS.some((section) => section.route === route) ||
    CRM_LISTS.some((list) => `crm/${list}` === route)
  );
}

/** Starts a conversation by voice. It keeps to section roots, which have no footer to cover. */
export function FloatingMic() {
  const route = useStudioRoute().join('/');
  const { keyboardShown } = useKeyboard();
  const go = useGo();
  if (!isRoot(route) || route === 'assistant' || keyboardShown) return null;

  async function startConversation({ text, receipt }: Transcript) {
    go.toRecord('conversations', await sendText(undefined, text, receipt));
  }

  return (
    <View className="absolute bottom-5 right-5">
      <MicButton look="floating" label="Speak to Lintel" onSend={startConversation} />
    </View>
  );
}
