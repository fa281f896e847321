import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useCaptureStore } from '@/stores/voice/capture-store';

/** What to say, where the server's recogniser does not take free speech. */
export function SetPhrases() {
  const phrases = useCaptureStore(({ setup }) => setup?.setPhrases);
  if (!phrases) return null;

  return (
    <View className="gap-1">
      <Text variant="eyebrow">Local preview</Text>
      {phrases.map((phrase) => (
        <Text key={phrase} variant="caption" tone="ink">
          “{phrase}”
        </Text>
      ))}
      <Text variant="caption">
        Only set phrases like these are heard. Free speech needs a speech engine.
      </Text>
    </View>
  );
}
