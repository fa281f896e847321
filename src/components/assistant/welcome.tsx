import { ScrollView, View } from 'react-native';

import { Suggestions } from '@/components/assistant/suggestions';
import { Text } from '@/components/ui/text';
import { MicButton } from '@/components/voice/mic-button';
import { EXAMPLE_PROMPTS } from '@/constants/assistant';
import type { Sender } from '@/hooks/assistant/use-sender';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStudio } from '@/hooks/use-studio';
import { useVoiceOn } from '@/hooks/voice/use-voice-on';
import { firstName } from '@domain/rules/words';

type WelcomeProps = { sender: Sender };

/** A conversation before its first message. */
export function Welcome({ sender }: WelcomeProps) {
  const { me } = useStudio();
  const isOnline = useIsOnline();
  const isVoiceOn = useVoiceOn();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-8 p-5"
    >
      <Text variant="hero" className="text-center">
        What do you need, {firstName(me.name)}?
      </Text>
      {isVoiceOn && (
        <View className="items-center gap-3">
          <MicButton
            look="large"
            label="Speak to Lintel"
            onSend={sender.sendTranscript}
            isDisabled={!isOnline}
          />
          <Text variant="caption">Hold to talk, or type below</Text>
        </View>
      )}
      <Suggestions
        prompts={EXAMPLE_PROMPTS}
        onSend={sender.sendText}
        className="max-w-md justify-center"
      />
    </ScrollView>
  );
}
