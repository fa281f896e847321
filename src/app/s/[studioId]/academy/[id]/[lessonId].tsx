import { useLocalSearchParams } from 'expo-router';

import { LessonScreen } from '@/screens/academy/LessonScreen';

export default function LessonRoute() {
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  return <LessonScreen courseId={id} lessonId={lessonId} />;
}
