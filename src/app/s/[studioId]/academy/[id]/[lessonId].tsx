import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';

const LessonScreen = deferredScreen('LessonScreen');

export default function LessonRoute() {
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  return <LessonScreen courseId={id} lessonId={lessonId} />;
}
