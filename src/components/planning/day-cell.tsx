import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { ACCENT_FILLS, COLORS } from '@/constants/theme';
import { useStudio } from '@/hooks/use-studio';
import { classNames } from '@/utils/class-names';
import { deadlineAccent } from '@/utils/deadline-accent';
import { dateInMonth, formatDayHeading } from '@domain/rules/calendar';
import type { Day } from '@domain/rules/dates';
import { countOf, joinFacts } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';

const DOTS_MAX = 3;
const TITLES_MAX = 2;

type MarksProps = { deadlines: Deadline[]; today: Day };

function Dots({ deadlines, today }: MarksProps) {
  return (
    <View className="-mt-2.5 flex-row justify-center gap-0.5">
      {deadlines.slice(0, DOTS_MAX).map((deadline) => (
        <View
          key={deadline.id}
          className="size-1 rounded-full"
          style={{ backgroundColor: COLORS[deadlineAccent(deadline, today)] }}
        />
      ))}
    </View>
  );
}

function Titles({ deadlines, today }: MarksProps) {
  return (
    <>
      {deadlines.slice(0, TITLES_MAX).map((deadline) => {
        const accent = deadlineAccent(deadline, today);
        return (
          <View key={deadline.id} className={`rounded-md py-0.5 pl-1 ${ACCENT_FILLS[accent]}`}>
            <Text variant="tiny" tone={accent} numberOfLines={deadlines.length === 1 ? 3 : 1}>
              {deadline.title}
            </Text>
          </View>
        );
      })}
      {deadlines.length > TITLES_MAX && (
        <Text variant="tiny" tone="soft" className="px-1">
          {deadlines.length - TITLES_MAX} more
        </Text>
      )}
    </>
  );
}

/** Voice control finds a button by the words that it shows. */
function visibleWords(day: Day, deadlines: Deadline[]) {
  const more = deadlines.length > TITLES_MAX ? [`${deadlines.length - TITLES_MAX} more`] : [];
  return [
    dateInMonth(day),
    ...deadlines.slice(0, TITLES_MAX).map(({ title }) => title),
    ...more,
  ].join(' ');
}

type DayCellProps = {
  day: Day;
  deadlines: Deadline[];
  isInMonth: boolean;
  isChosen: boolean;
  isLarge?: boolean;
  onPress: () => void;
};

export function DayCell({ day, deadlines, isInMonth, isChosen, isLarge, onPress }: DayCellProps) {
  const { today } = useStudio();
  const Marks = isLarge ? Titles : Dots;
  const restingTone = isInMonth ? 'ink' : 'faint';

  return (
    <Pressable
      role="button"
      aria-label={joinFacts(
        formatDayHeading(day, today),
        day === today && 'today',
        deadlines.length > 0 && countOf(deadlines.length, 'item'),
        isChosen && 'chosen',
        isLarge && deadlines.length > 0 && visibleWords(day, deadlines),
      )}
      onPress={onPress}
      className={classNames(
        'flex-1 gap-0.5 active:opacity-60',
        isLarge ? 'min-h-[116px] border-t border-hairline px-px py-1' : 'min-h-11',
      )}
    >
      <View
        className={classNames(
          'size-9 items-center justify-center self-center rounded-full',
          day === today && 'border border-lavender',
          isChosen && 'bg-lavender',
        )}
      >
        <Text
          variant="label"
          tone={isChosen ? 'onBright' : restingTone}
          maxFontSizeMultiplier={1.4}
        >
          {dateInMonth(day)}
        </Text>
      </View>
      {(isLarge || !isChosen) && <Marks deadlines={deadlines} today={today} />}
    </Pressable>
  );
}
