import { View } from 'react-native';

import { MissingLesson } from '@/components/academy/missing-lesson';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { MarkdownText } from '@/components/ui/markdown-text';
import { Tag } from '@/components/ui/tag';
import { VideoPlayer } from '@/components/ui/video-player';
import { COURSES } from '@/constants/academy/courses';
import { useLessonProgress } from '@/hooks/academy/use-lesson-progress';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';

type LessonScreenProps = { courseId: string; lessonId: string };

export function LessonScreen({ courseId, lessonId }: LessonScreenProps) {
  const go = useGo();
  const { doneIds, setDone, load } = useLessonProgress();
  const lessons = COURSES.find(({ id }) => id === courseId)?.lessons ?? [];
  const index = lessons.findIndex(({ id }) => id === lessonId);
  const [lesson, following] = [lessons[index], lessons[index + 1]];
  const courseRoute = `academy/${courseId}`;
  const isDone = doneIds.includes(lessonId);
  const mayTick = load.isLoaded && !isDone;

  const moveOn = () =>
    following ? go.replace(`${courseRoute}/${following.id}`) : go.back(courseRoute);
  const ticking = useTask(() => setDone(lessonId, true));
  const finishing = useTask(() => setDone(lessonId, true).then(moveOn));
  if (!lesson) return <MissingLesson />;

  return (
    <Screen
      eyebrow={`Lesson ${index + 1} of ${lessons.length}`}
      title={lesson.title}
      backTo={courseRoute}
      actions={isDone && <Tag label="Done" accent="teal" />}
      footer={
        mayTick || finishing.isBusy ? (
          <Button
            icon="checkmark"
            label="Mark as done"
            onPress={finishing.run}
            isBusy={finishing.isBusy}
          />
        ) : (
          <Button look="outline" label={following ? 'Next lesson' : 'Close'} onPress={moveOn} />
        )
      }
    >
      <View className="w-full max-w-2xl gap-5 self-center">
        {lesson.video && (
          <VideoPlayer
            source={lesson.video.media}
            label={`Video: ${lesson.title}`}
            onEnd={mayTick ? ticking.run : undefined}
            className="aspect-[4/3] rounded-2xl"
          />
        )}
        <MarkdownText>{lesson.text}</MarkdownText>
      </View>
    </Screen>
  );
}
