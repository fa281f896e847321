import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { classNames } from '@/utils/class-names';

const FILL = { width: '100%', height: '100%' } as const;

type VideoPlayerProps = {
  /** An address, or a file bundled with the app. */
  source: string | number;
  label: string;
  loops?: boolean;
  onEnd?: () => void;
  /** Gives it its size. */
  className?: string;
};

export function VideoPlayer({ source, label, loops = false, onEnd, className }: VideoPlayerProps) {
  const player = useVideoPlayer(source, (created) => {
    created.loop = loops;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEventListener(player, 'playToEnd', () => onEnd?.());

  return (
    <View
      role="group"
      aria-label={label}
      className={classNames('overflow-hidden bg-well', className)}
    >
      <VideoView player={player} nativeControls playsInline contentFit="contain" style={FILL} />
      {status === 'error' && (
        <View className="absolute inset-0 items-center justify-center gap-3 bg-well p-4">
          <Text role="alert" tone="soft" className="text-center">
            This video could not be played. Check your connection.
          </Text>
          <Button look="outline" label="Try again" onPress={() => player.replaceAsync(source)} />
        </View>
      )}
    </View>
  );
}
