import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { classNames } from '@/utils/class-names';

type Figure = {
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

  return (
    <View className="overflow-hidden rounded-2xl border border-hairline bg-card">
      {/* The outermost hairlines fall outside the card, however large text makes the cells wrap. */}
      <View className="-mb-px -mr-px flex-row flex-wrap">
        {figures.map(({ label, value, caption, icon, accent, open }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => open()}
            className={classNames(
              'max-w-full grow gap-0.5 border-b border-r border-hairline active:bg-well',
              isWide ? 'min-w-[24.9%] p-4' : 'min-w-[49.9%] px-3.5 py-3',
            )}
          >
            <View className="flex-row items-center gap-1">
              <Text variant="eyebrow" className="shrink grow">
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
    </View>
  );
}
