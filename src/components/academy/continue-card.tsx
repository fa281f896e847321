import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COURSES } from '@/constants/academy/courses';
import { useGo } from '@/hooks/use-go';
import { lessonMinutes, lessonToContinue } from '@domain/rules/academy';
import { joinFacts } from '@domain/rules/words';

type ContinueCardProps = { doneIds: string[] };

export function ContinueCard({ doneIds }: ContinueCardProps) {
  const go = useGo();
  const next = lessonToContinue(COURSES, doneIds);
  if (!next)
    return <Notice accent="teal" icon="ribbon-outline" message="You have done every lesson." />;

  const { course, lesson } = next;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="eyebrow" tone="teal">
          Up next
        </Text>
        <Text variant="headline">{lesson.title}</Text>
        <Text variant="caption">{joinFacts(course.title, `${lessonMinutes(lesson)} min`)}</Text>
      </View>
      <Button
        icon="play"
        label={doneIds.length > 0 ? 'Continue' : 'Start'}
        onPress={() => go.to(`academy/${course.id}/${lesson.id}`)}
      />
    </Card>
  );
}
