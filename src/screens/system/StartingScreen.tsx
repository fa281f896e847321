import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Loaded } from '@/components/ui/loaded';
import { Wordmark } from '@/components/ui/wordmark';
import { GUTTER_PX } from '@/constants/layout';

type StartingScreenProps = { error: string | null; retry: () => void };

export function StartingScreen({ error, retry }: StartingScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-page px-5" style={{ paddingTop: top + GUTTER_PX }}>
      <View className="w-full max-w-2xl gap-6">
        <Wordmark />
        <Loaded load={{ isLoaded: false, error, retry }} />
      </View>
    </View>
  );
}
