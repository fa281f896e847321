import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { classNames } from '@/utils/class-names';

export type Figure = {
  label: string;
  /** Undefined until it is known. */
  value: number | undefined;
  caption: string;
  icon: IconName;
  accent: Accent;
  open: () => void;
};

type FiguresCardProps = { figures: Figure[] };

export function FiguresCard({ figures }: FiguresCardProps) {
  const isWide = useIsWide();
  const columns = isWide ? 4 : 2;

  return (
    <View className="flex-row flex-wrap overflow-hidden rounded-2xl border border-hairline bg-card">
      {figures.map(({ label, value, caption, icon, accent, open }, index) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => open()}
          className={classNames(
            'gap-0.5 border-hairline px-4 active:bg-well',
            isWide ? 'w-1/4 py-4' : 'w-1/2 py-3',
            index % columns > 0 && 'border-l',
            index >= columns && 'border-t',
          )}
        >
          <View className="flex-row items-center gap-1">
            <Text variant="eyebrow" className="flex-1">
              {label}
            </Text>
            <Icon name={icon} tone={accent} size={16} />
          </View>
          <Text variant="figure">{value?.toLocaleString('en') ?? '–'}</Text>
          <Text variant="caption" tone={accent === 'red' ? 'red' : 'soft'}>
            {caption}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
