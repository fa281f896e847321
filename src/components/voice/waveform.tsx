import { View } from 'react-native';

const LOWEST_PX = 4;
const HIGHEST_PX = 48;

type WaveformProps = { levels: number[]; isMuted: boolean };

/** One bar for each level from 0 to 1, the newest at the right. */
export function Waveform({ levels, isMuted }: WaveformProps) {
  return (
    <View
      aria-hidden
      className="h-16 flex-row items-center justify-between rounded-2xl bg-well px-4"
    >
      {levels.map((level, index) => {
        const colour = index % 2 === 0 ? 'bg-lavender' : 'bg-cyan';
        return (
          <View
            key={index}
            className={`w-1 rounded-full ${isMuted ? 'bg-edge' : colour}`}
            style={{ height: LOWEST_PX + level * (HIGHEST_PX - LOWEST_PX) }}
          />
        );
      })}
    </View>
  );
}
